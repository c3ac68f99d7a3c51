import { z } from 'zod';
import { countSchema } from '../../store/fieldSchemas';
import { createTable } from '../../store/table';
import type { RootState } from '../appState/rootReducer';
import { attemptNumberSchema, type FinishedAttempt } from './attempt';

const ROW_ID = 'progress';
/** The 30 days of the longest chart, and a margin for days that a wrong clock added. */
const MAX_DAY_COUNT = 35;

const progressSchema = z.object({
  /** The totals cover the attempts from this number to `lastAttemptNumber`. */
  firstAttemptNumber: attemptNumberSchema,
  lastAttemptNumber: countSchema,
  completedCount: countSchema,
  scoreSum: countSchema,
  /** `[localDay, completedCount]`, in order of last use. */
  dayCounts: z.array(z.tuple([z.number(), z.number()])),
});

export type Progress = z.infer<typeof progressSchema>;
type DayCount = Progress['dayCounts'][number];

function addDayCount(dayCounts: DayCount[], [localDay, count]: DayCount): DayCount[] {
  // A restore adds every attempt in turn, and nearly all are of the latest day.
  const latest = dayCounts.at(-1);
  if (latest?.[0] === localDay) return dayCounts.slice(0, -1).concat([[localDay, latest[1] + count]]);
  const previousCount = dayCounts.find(([day]) => day === localDay)?.[1] ?? 0;
  const otherDayCounts = dayCounts.filter(([day]) => day !== localDay).slice(1 - MAX_DAY_COUNT);
  return [...otherDayCounts, [localDay, previousCount + count]];
}

function mergeProgress(older: Progress, newer: Progress): Progress {
  if (newer.firstAttemptNumber <= older.firstAttemptNumber) return newer;
  // `older` has caught up from the log while `newer` was unreadable.
  if (older.lastAttemptNumber >= newer.lastAttemptNumber) return older;
  return {
    firstAttemptNumber: older.firstAttemptNumber,
    lastAttemptNumber: newer.lastAttemptNumber,
    completedCount: older.completedCount + newer.completedCount,
    scoreSum: older.scoreSum + newer.scoreSum,
    dayCounts: newer.dayCounts.reduce(addDayCount, older.dayCounts),
  };
}

export const progressTable = createTable({
  name: 'progress',
  rowSchema: progressSchema,
  maxPageLength: 1000,
  getRowId: () => ROW_ID,
  mergeRows: mergeProgress,
});

/** Totals that start after the attempt `lastAttemptNumber`. */
export function createProgress(lastAttemptNumber: number): Progress {
  return {
    firstAttemptNumber: lastAttemptNumber + 1,
    lastAttemptNumber,
    completedCount: 0,
    scoreSum: 0,
    dayCounts: [],
  };
}

export const EMPTY_PROGRESS = createProgress(0);

export function addAttemptToProgress(progress: Progress, attempt: FinishedAttempt): Progress {
  if (attempt.state === 'abandoned') return { ...progress, lastAttemptNumber: attempt.number };
  return {
    firstAttemptNumber: progress.firstAttemptNumber,
    lastAttemptNumber: attempt.number,
    completedCount: progress.completedCount + 1,
    scoreSum: progress.scoreSum + attempt.score,
    dayCounts: addDayCount(progress.dayCounts, [attempt.localDay, 1]),
  };
}

export function selectProgress(state: RootState, historyId: string | null): Progress {
  return progressTable.getRows(state.progress, historyId)[ROW_ID] ?? EMPTY_PROGRESS;
}
