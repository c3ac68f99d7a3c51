import { useCallback } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import type { AppThunk } from '../appState/appThunk';
import { useAppDispatch } from '../appState/hooks';
import type { Answer } from '../dictation/answer';
import { loadAttempt } from '../history/historyQueries';
import type { Test, TestItem } from './testsSlice';

/** Reads the attempt of a failure only. An unreadable attempt costs its ink, not its result. */
function loadAnswer({ result, ...item }: TestItem): AppThunk<Promise<Answer | null>> {
  return async (dispatch) => {
    if (!result) return null;
    const attempt =
      result.passed || result.attemptNumber === null
        ? null
        : await dispatch(loadAttempt(result.attemptNumber));
    return {
      item: attempt ? { code: item.code, reading: attempt.reading, word: attempt.word } : item,
      score: result.score,
      isGivenUp: attempt?.isGivenUp ?? false,
      strokeResults: attempt?.strokeResults ?? [],
    };
  };
}

/** The answered items of `test`. */
export function useTestAnswers(test: Test): Resource<Answer[]> {
  const dispatch = useAppDispatch();
  return useResource(
    useCallback(async () => {
      const answers = await Promise.all(test.items.map((item) => dispatch(loadAnswer(item))));
      return answers.filter((answer) => answer !== null);
    }, [dispatch, test]),
  );
}
