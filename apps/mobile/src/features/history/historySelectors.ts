import type { StrokeMiss } from '@inkgrid/core';
import { createSelector } from '@reduxjs/toolkit';
import type { Rows } from '../../store/table';
import type { RootState } from '../appState/rootReducer';
import { selectActiveHistoryId } from '../profiles/profilesSlice';
import { characterTotalsTable, findCommonestMiss, type CharacterTotals } from './characterTotalsSlice';
import { selectProgress, type Progress } from './progressSlice';

const WELL_WRITTEN_SCORE = 80;
const MOST_MISSED_COUNT = 10;

export interface MissedCharacter extends Pick<
  CharacterTotals,
  'code' | 'attemptCount' | 'missCount' | 'failureCount'
> {
  /** Null when the character was given up without a missed stroke. */
  commonestMiss: StrokeMiss | null;
}

function selectActiveProgress(state: RootState): Progress {
  return selectProgress(state, selectActiveHistoryId(state));
}

export function selectCharacterTotals(state: RootState): Rows<CharacterTotals> {
  return characterTotalsTable.getRows(state.characterTotals, selectActiveHistoryId(state));
}

export function selectCompletedCount(state: RootState): number {
  return selectActiveProgress(state).completedCount;
}

/** Of the completed attempts, rounded. Null when there is none. */
export function selectAverageScore(state: RootState): number | null {
  const { scoreSum, completedCount } = selectActiveProgress(state);
  return completedCount === 0 ? null : Math.round(scoreSum / completedCount);
}

function getDayCount({ dayCounts }: Progress, localDay: number): number {
  return dayCounts.find(([day]) => day === localDay)?.[1] ?? 0;
}

/** Completed attempts on the local day `today`. */
export function selectTodayCount(state: RootState, today: number): number {
  return getDayCount(selectActiveProgress(state), today);
}

/** Completed attempts on each of the `dayCount` local days that end with `today`, oldest first. */
export const selectDailyCounts = createSelector(
  [
    selectActiveProgress,
    (_state: RootState, today: number) => today,
    (_state: RootState, _today: number, dayCount: 7 | 30) => dayCount,
  ],
  (progress, today, dayCount): { localDay: number; count: number }[] =>
    Array.from({ length: dayCount }, (_, index) => {
      const localDay = today - dayCount + 1 + index;
      return { localDay, count: getDayCount(progress, localDay) };
    }),
);

/** The characters whose latest completed attempt scored at least 80. */
export const selectWellWrittenCodes = createSelector(
  [selectCharacterTotals],
  (rows): ReadonlySet<string> =>
    new Set(
      Object.values(rows)
        .filter((totals) => totals.latestScore >= WELL_WRITTEN_SCORE)
        .map((totals) => totals.code),
    ),
);

function countErrors({ missCount, failureCount }: CharacterTotals): number {
  return missCount + failureCount;
}

/** The ten characters with the most rejected strokes and failed recalls; the more recent wins a tie. */
export const selectMostMissedCharacters = createSelector(
  [selectCharacterTotals],
  (rows): MissedCharacter[] => {
    const ranking: CharacterTotals[] = [];
    let minimumErrorCount = 1;
    // One pass with a short ranking, because sorting thousands of rows would delay the screen.
    for (const totals of Object.values(rows)) {
      if (countErrors(totals) < minimumErrorCount) continue;
      ranking.push(totals);
      ranking.sort((a, b) => countErrors(b) - countErrors(a) || b.latestNumbers[0] - a.latestNumbers[0]);
      if (ranking.length > MOST_MISSED_COUNT) minimumErrorCount = countErrors(ranking.pop()!);
    }
    return ranking.map((totals) => {
      const { code, attemptCount, missCount, failureCount } = totals;
      return { code, attemptCount, missCount, failureCount, commonestMiss: findCommonestMiss(totals) };
    });
  },
);
