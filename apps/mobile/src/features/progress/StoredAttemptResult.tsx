import { type ReactNode, useCallback } from 'react';
import { ResourceView, useResource } from '../../components/Resource';
import { useAppDispatch } from '../appState/hooks';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { loadAttempt } from '../history/historyQueries';
import { AttemptResult } from '../results/AttemptResult';

export function StoredAttemptResult({ attemptNumber }: { attemptNumber: number }): ReactNode {
  const dispatch = useAppDispatch();
  const library = useCharacterLibrary();
  const load = useCallback(async () => {
    const attempt = await dispatch(loadAttempt(attemptNumber));
    const character = attempt && (await library.loadCharacter(attempt.code));
    if (!attempt || !character?.glyph)
      throw new Error(`attemptNumber ${attemptNumber} has no record or no glyph`);
    return { attempt, character, strokes: character.glyph.strokes };
  }, [dispatch, library, attemptNumber]);
  return (
    <ResourceView resource={useResource(load)}>
      {({ attempt, character, strokes }) => (
        <AttemptResult
          character={character}
          strokes={strokes}
          results={attempt.strokeResults}
          grid={attempt.grid}
          scores={attempt}
        />
      )}
    </ResourceView>
  );
}
