import type { SearchIndex } from '@inkgrid/core';
import { useCallback } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';

export function useSearchIndex(): Resource<SearchIndex> {
  const library = useCharacterLibrary();
  return useResource(useCallback(() => library.loadSearchIndex(), [library]));
}
