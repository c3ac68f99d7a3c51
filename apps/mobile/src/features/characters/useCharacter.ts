import type { Character } from '@inkgrid/core';
import { useCallback } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { useCharacterLibrary } from './CharacterLibraryContext';

/** The value is null when `code` is outside the character set. */
export function useCharacter(code: string): Resource<Character | null> {
  const library = useCharacterLibrary();
  const load = useCallback(() => library.loadCharacter(code), [library, code]);
  return useResource(load, library.getCachedCharacter(code));
}
