import { getLocalDay } from '@inkgrid/core';
import type { AppThunk } from '../appState/appThunk';
import { applyAttemptToFavorite, favoritesTable } from '../favorites/favoritesSlice';
import { getHistoryId, type Profile } from '../profiles/profileSchema';
import { setUnavailable } from '../storageHealth/storageHealthSlice';
import { applyAttemptToTest, testsTable } from '../tests/testsSlice';
import {
  attemptRecordSchema,
  type AttemptRecord,
  type FinishedAttempt,
  type StartedAttempt,
} from './attempt';
import {
  createLogPageWrite,
  findLastLogPageIndex,
  getLastNumberOfPage,
  getLogPageIndex,
  isOnSamePage,
  readLogPage,
} from './attemptLog';
import { addAttemptToCharacterTotals, characterTotalsTable } from './characterTotalsSlice';
import {
  addAttemptToProgress,
  createProgress,
  EMPTY_PROGRESS,
  progressTable,
  selectProgress,
  type Progress,
} from './progressSlice';
import { startedAttemptsTable } from './startedAttemptsSlice';

export type AttemptOutcome = Pick<
  FinishedAttempt,
  'state' | 'score' | 'structureScore' | 'misses' | 'isGivenUp' | 'encodedStrokes'
>;

/** An attempt that waits in memory, because its number depends on a history that could not be opened. */
export interface DeferredAttempt {
  historyId: string;
  attempt: StartedAttempt;
  /** Absent while the attempt is in progress. */
  result?: { outcome: AttemptOutcome; finishedAt: number };
}

export const ABANDONED_OUTCOME: AttemptOutcome = {
  state: 'abandoned',
  score: 0,
  structureScore: 0,
  misses: 0,
  encodedStrokes: '',
};

const HISTORY_TABLES = [progressTable, startedAttemptsTable, characterTotalsTable, testsTable];

/** Updates every table from `record`. A row that already includes it is unchanged, so a replay is safe. */
function applyRecord(profile: Profile, record: AttemptRecord): AppThunk {
  return (dispatch, getState, { enqueueStateWrites }) => {
    const state = getState();
    const historyId = getHistoryId(profile);
    if (record.state === 'completed') {
      const totals = characterTotalsTable.getRows(state.characterTotals, historyId)[record.code];
      dispatch(characterTotalsTable.putRows(historyId, [addAttemptToCharacterTotals(totals, record)]));

      const favorite = favoritesTable.getRows(state.favorites, profile.id)[record.code];
      const updatedFavorite = applyAttemptToFavorite(favorite, record);
      if (updatedFavorite) dispatch(favoritesTable.putRows(profile.id, [updatedFavorite]));

      const test = record.testItem && testsTable.getRows(state.tests, historyId)[record.testItem.testId];
      if (test) dispatch(testsTable.putRows(historyId, [applyAttemptToTest(test, record)]));
    }
    dispatch(startedAttemptsTable.removeRows(historyId, [record.id]));
    dispatch(
      progressTable.putRows(historyId, [addAttemptToProgress(selectProgress(state, historyId), record)]),
    );
    enqueueStateWrites();
  };
}

/** Writes the attempt's record, then the tables. The history must be open. */
export function recordAttempt(
  profile: Profile,
  startedAttempt: StartedAttempt,
  outcome: AttemptOutcome,
  finishedAt: number,
): AppThunk<AttemptRecord> {
  return (dispatch, getState, { clock, storage, enqueueStateWrites, lastLogPages }) => {
    const historyId = getHistoryId(profile);
    const totals = characterTotalsTable.getRows(getState().characterTotals, historyId)[startedAttempt.code];
    const record = attemptRecordSchema.parse({
      ...startedAttempt,
      ...outcome,
      number: selectProgress(getState(), historyId).lastAttemptNumber + 1,
      finishedAt,
      localDay: getLocalDay(finishedAt, clock.getUtcOffsetMinutes(finishedAt)),
      previousNumbers: totals?.latestNumbers ?? [],
    });
    const lastPage = lastLogPages.get(historyId)!;
    const page = isOnSamePage(lastPage, record.number) ? [...lastPage, record] : [record];
    lastLogPages.set(historyId, page);
    // A replay of the record needs the profile, test and favourites as they are now.
    enqueueStateWrites();
    storage.enqueueWrite(...createLogPageWrite(historyId, page));
    dispatch(applyRecord(profile, record));
    return record;
  };
}

/** Applies the records after the last that the stored progress includes, and returns the page to append to. */
function replayRecords(profile: Profile): AppThunk<Promise<AttemptRecord[]>> {
  return async (dispatch, getState, { storage, tableStorage }) => {
    const historyId = getHistoryId(profile);
    const getProgress = (): Progress => selectProgress(getState(), historyId);
    // Progress that is unreadable in part may lag by many pages, of which some are not full.
    const isComplete = tableStorage.isComplete(progressTable, historyId);
    const lastKnownIndex = isComplete ? -1 : await findLastLogPageIndex(storage, historyId);
    if (getProgress() === EMPTY_PROGRESS && !isComplete) {
      dispatch(progressTable.putRows(historyId, [createProgress(getLastNumberOfPage(lastKnownIndex))]));
    }
    for (let pageIndex = getLogPageIndex(getProgress().lastAttemptNumber + 1); ; pageIndex++) {
      const result = await readLogPage(storage, historyId, pageIndex);
      const records = result.status === 'ok' ? result.data : [];
      const lastNumber = getLastNumberOfPage(pageIndex);
      for (const record of records) {
        if (record.number > getProgress().lastAttemptNumber) dispatch(applyRecord(profile, record));
      }
      if (result.status === 'unreadable') {
        // Skipping the page's remaining numbers keeps the next attempt from overwriting it.
        dispatch(progressTable.putRows(historyId, [{ ...getProgress(), lastAttemptNumber: lastNumber }]));
      }
      if (getProgress().lastAttemptNumber < lastNumber && pageIndex >= lastKnownIndex) return records;
    }
  };
}

function recordDeferredAttempts(profile: Profile): AppThunk {
  return (dispatch, _getState, { deferredAttempts }) => {
    for (const { historyId, attempt, result } of [...deferredAttempts.values()]) {
      if (historyId !== getHistoryId(profile)) continue;
      deferredAttempts.delete(attempt.id);
      if (result) dispatch(recordAttempt(profile, attempt, result.outcome, result.finishedAt));
      else dispatch(startedAttemptsTable.putRows(historyId, [attempt]));
    }
  };
}

/**
 * Loads the tables that an attempt updates, finishes an update that a kill interrupted, abandons the attempts
 * left in progress, and records the deferred ones. Must run as a history task. Resolves to false when storage
 * is unavailable.
 */
export function openHistory(profile: Profile): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { tableStorage, lastLogPages }) => {
    const historyId = getHistoryId(profile);
    if (lastLogPages.has(historyId)) return true;
    const results = await Promise.all([
      tableStorage.open([favoritesTable], profile.id),
      tableStorage.open(HISTORY_TABLES, historyId),
    ]);
    if (results.includes(false)) return false;
    try {
      lastLogPages.set(historyId, await dispatch(replayRecords(profile)));
    } catch {
      dispatch(setUnavailable(true));
      return false;
    }
    for (const attempt of Object.values(
      startedAttemptsTable.getRows(getState().startedAttempts, historyId),
    )) {
      dispatch(recordAttempt(profile, attempt, ABANDONED_OUTCOME, attempt.startedAt));
    }
    dispatch(recordDeferredAttempts(profile));
    return true;
  };
}
