import { getStrokeResults, scoreAttempt, type WritingSession } from '@inkgrid/core';
import { useEffect, useMemo, useRef } from 'react';
import { useAppDispatch } from '../appState/hooks';
import {
  abandonAttempt,
  type AttemptOptions,
  completeAttempt,
  giveUpAttempt,
  startAttempt,
} from '../history/attemptThunks';

export interface AttemptRecorder {
  /** Has no effect once the attempt is started. */
  start: (options: AttemptOptions) => void;
  /** Saves a complete session with its scores, and an incomplete one as given up. */
  finish: (session: WritingSession) => void;
}

/** Stores one attempt, and abandons it if the component unmounts before it is finished. */
export function useAttemptRecorder(): AttemptRecorder {
  const dispatch = useAppDispatch();
  const attemptId = useRef<string | null>(null);

  useEffect(
    () => () => {
      if (attemptId.current !== null) void dispatch(abandonAttempt(attemptId.current));
    },
    [dispatch],
  );

  return useMemo(
    () => ({
      start(options) {
        attemptId.current ??= dispatch(startAttempt(options));
      },
      finish(session) {
        if (attemptId.current === null) throw new Error('finish was called before start');
        const strokeResults = getStrokeResults(session);
        const result = { misses: session.totalMissCount, strokeResults };
        void dispatch(
          session.isComplete
            ? completeAttempt(attemptId.current, {
                ...result,
                ...scoreAttempt(session.strokes, strokeResults),
              })
            : giveUpAttempt(attemptId.current, result),
        );
      },
    }),
    [dispatch],
  );
}
