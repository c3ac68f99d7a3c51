import type { LevelId, ListItem } from '@inkgrid/core';
import { useCallback } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';

export function useLevelItems(levelId: LevelId): Resource<readonly ListItem[]> {
  const library = useCharacterLibrary();
  return useResource(
    useCallback(
      async () => (await library.loadLevelList(levelId)).map((code) => ({ code })),
      [library, levelId],
    ),
  );
}
