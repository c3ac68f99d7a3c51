import { createItemQuestions, type ListItem, loadPrompt, type Prompt } from '@inkgrid/core';
import { useCallback } from 'react';
import { useResource } from '../../components/Resource';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';

/** The dictation prompt of `item` while its model is hidden. Null otherwise, and until it has loaded. */
export function useMemoryPrompt(item: ListItem, isModelVisible: boolean): Prompt | null {
  const library = useCharacterLibrary();
  const resource = useResource(
    useCallback(
      async () => (isModelVisible ? null : loadPrompt(createItemQuestions([item]), 0, library)),
      [item, isModelVisible, library],
    ),
    isModelVisible ? null : undefined,
  );
  return resource.status === 'ready' ? resource.value : null;
}
