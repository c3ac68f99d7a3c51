import { loadPrompt, type Prompt, type Question } from '@inkgrid/core';
import { useCallback, useState } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';

export interface IndexedPrompt {
  prompt: Prompt;
  questionIndex: number;
}

/** Keeps the previous prompt while the next one loads, so that no spinner flashes between questions. */
export function usePrompt(questions: readonly Question[], questionIndex: number): Resource<IndexedPrompt> {
  const library = useCharacterLibrary();
  const resource = useResource(
    useCallback(
      async () => ({ prompt: await loadPrompt(questions, questionIndex, library), questionIndex }),
      [questions, questionIndex, library],
    ),
  );
  const [settledResource, setSettledResource] = useState(resource);
  if (resource.status === 'loading') return settledResource;
  if (resource !== settledResource) setSettledResource(resource);
  return resource;
}
