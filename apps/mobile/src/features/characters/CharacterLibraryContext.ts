import type { CharacterLibrary } from '@inkgrid/core';
import { createContext, useContext } from 'react';

export const CharacterLibraryContext = createContext<CharacterLibrary | null>(null);

export function useCharacterLibrary(): CharacterLibrary {
  const library = useContext(CharacterLibraryContext);
  if (!library) throw new Error('useCharacterLibrary requires a CharacterLibraryContext provider');
  return library;
}
