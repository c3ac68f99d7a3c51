import { encodeStrokeResults, type StrokeResult } from '@inkgrid/core';
import type { AppThunk } from '../appState/appThunk';
import { getHistoryId } from '../profiles/profileSchema';
import { selectActiveProfile, selectProfiles } from '../profiles/profilesSlice';
import { decodeAttempt, startedAttemptSchema, type Attempt, type StartedAttempt } from './attempt';
import { ABANDONED_OUTCOME, openHistory, recordAttempt, type AttemptOutcome } from './historyUpdates';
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
  return (dispatch, getState, { clock, idGenerator, runHistoryTask }) => {
    const attempt = startedAttemptSchema.parse({
      ...options,
      id: idGenerator.createUuid(),
      startedAt: clock.now(),
    });
    void runHistoryTask(async () => {
      const profile = selectActiveProfile(getState());
      if (profile && (await dispatch(openHistory(profile)))) {
        dispatch(startedAttemptsTable.putRows(getHistoryId(profile), [attempt]));
      }
    });
    return attempt.id;
  };
}

function finishAttempt(attemptId: string, outcome: AttemptOutcome): AppThunk<Promise<Attempt | null>> {
  return (dispatch, getState, { clock, runHistoryTask }) => {
    const finishedAt = clock.now();
    return runHistoryTask(() => {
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
 * Resolves once the state shows it, to null when the attempt is not in progress.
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
