import { encodeStrokeResults, type StrokeResult } from '@inkgrid/core';
import type { AppThunk } from '../appState/appThunk';
import { getHistoryId } from '../profiles/profileSchema';
import { selectActiveProfile, selectProfiles } from '../profiles/profilesSlice';
import { applyAttemptToTest, testsTable } from '../tests/testsSlice';
import { decodeAttempt, startedAttemptSchema, type Attempt, type StartedAttempt } from './attempt';
import {
  ABANDONED_OUTCOME,
  openHistory,
  recordAttempt,
  type AttemptOutcome,
  type DeferredAttempt,
} from './historyUpdates';
import { startedAttemptsTable } from './startedAttemptsSlice';

export type AttemptOptions = Omit<StartedAttempt, 'id' | 'startedAt'>;

export interface AttemptResult {
  score: number;
  structureScore: number;
  misses: number;
  strokeResults: readonly StrokeResult[];
}

/** Starts an attempt for the active profile, and returns its id. */
export function startAttempt(options: AttemptOptions): AppThunk<string> {
  return (dispatch, getState, { clock, idGenerator, deferredAttempts, runHistoryTask }) => {
    const attempt = startedAttemptSchema.parse({
      ...options,
      id: idGenerator.createUuid(),
      startedAt: clock.now(),
    });
    void runHistoryTask(async () => {
      const profile = selectActiveProfile(getState());
      if (!profile) return;
      const historyId = getHistoryId(profile);
      if (await dispatch(openHistory(profile))) dispatch(startedAttemptsTable.putRows(historyId, [attempt]));
      else deferredAttempts.set(attempt.id, { historyId, attempt });
    });
    return attempt.id;
  };
}

/** The test item gets its result at once, so that the test can continue. */
function finishDeferredAttempt(
  deferred: DeferredAttempt,
  outcome: AttemptOutcome,
  finishedAt: number,
): AppThunk {
  return (dispatch, getState) => {
    deferred.result = { outcome, finishedAt };
    const {
      historyId,
      attempt: { testItem },
    } = deferred;
    const test = testItem && testsTable.getRows(getState().tests, historyId)[testItem.testId];
    if (!test || outcome.state !== 'completed') return;
    dispatch(
      testsTable.putRows(historyId, [
        applyAttemptToTest(test, { testItem, score: outcome.score, number: null }),
      ]),
    );
  };
}

function finishAttempt(attemptId: string, outcome: AttemptOutcome): AppThunk<Promise<Attempt | null>> {
  return (dispatch, getState, { clock, deferredAttempts, runHistoryTask }) => {
    const finishedAt = clock.now();
    return runHistoryTask(() => {
      const deferred = deferredAttempts.get(attemptId);
      if (deferred && !deferred.result) dispatch(finishDeferredAttempt(deferred, outcome, finishedAt));
      for (const profile of selectProfiles(getState())) {
        const attempt = startedAttemptsTable.getRows(getState().startedAttempts, getHistoryId(profile))[
          attemptId
        ];
        if (attempt) return decodeAttempt(dispatch(recordAttempt(profile, attempt, outcome, finishedAt)));
      }
      return null;
    });
  };
}

function createCompletedOutcome({
  score,
  structureScore,
  misses,
  strokeResults,
}: AttemptResult): AttemptOutcome {
  return {
    state: 'completed',
    score: Math.round(score),
    structureScore: Math.round(structureScore),
    misses,
    encodedStrokes: encodeStrokeResults(strokeResults),
  };
}

/**
 * Records the attempt and updates the totals, the favourite and the test item, as one kill-safe update.
 * Resolves once the state shows it, to null when the attempt is not in progress or is deferred.
 */
export function completeAttempt(attemptId: string, result: AttemptResult): AppThunk<Promise<Attempt | null>> {
  return finishAttempt(attemptId, createCompletedOutcome(result));
}

/** "I don't know": completes the attempt with score 0, keeping whatever was written. */
export function giveUpAttempt(
  attemptId: string,
  partialResult: Pick<AttemptResult, 'misses' | 'strokeResults'>,
): AppThunk<Promise<Attempt | null>> {
  const outcome = createCompletedOutcome({ ...partialResult, score: 0, structureScore: 0 });
  return finishAttempt(attemptId, { ...outcome, isGivenUp: true });
}

/** Counts in no total. Has no effect on an attempt that is already finished. */
export function abandonAttempt(attemptId: string): AppThunk<Promise<Attempt | null>> {
  return finishAttempt(attemptId, ABANDONED_OUTCOME);
}
