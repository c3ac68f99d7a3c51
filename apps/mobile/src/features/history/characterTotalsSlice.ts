import { decodeStrokeMisses, type StrokeMiss } from '@inkgrid/core';
import { z } from 'zod';
import { codeSchema, compileLazily, countSchema, scoreSchema } from '../../store/fieldSchemas';
import { createTable } from '../../store/table';
import { attemptNumberSchema, isPassingAttempt, isRecallAttempt, type FinishedAttempt } from './attempt';
import { getLogPageIndex } from './attemptLog';

/** More than one, so that the chain of a character's records continues past an unreadable page. */
const LINKED_PAGE_COUNT = 3;

/** The totals of one character's completed attempts. */
const characterTotalsSchema = z.object({
  code: codeSchema,
  firstAttemptNumber: attemptNumberSchema,
  /** The latest attempt on each of the latest log pages that have one, newest first. */
  latestNumbers: z.array(attemptNumberSchema).min(1),
  latestScore: scoreSchema,
  attemptCount: countSchema,
  /** Rejected strokes. */
  missCount: countSchema,
  /** Failed dictations and test items. */
  failureCount: countSchema,
  /** How often each `strokeIndex:reason` was a stroke's first miss. */
  strokeMisses: z.record(z.string().regex(/^\d+:(start|path|end|order)$/), countSchema),
});

export type CharacterTotals = z.infer<typeof characterTotalsSchema>;

function sumTotals(older: CharacterTotals, newer: CharacterTotals): CharacterTotals {
  const strokeMisses = { ...older.strokeMisses };
  for (const [key, count] of Object.entries(newer.strokeMisses)) {
    strokeMisses[key] = (strokeMisses[key] ?? 0) + count;
  }
  return {
    code: older.code,
    firstAttemptNumber: older.firstAttemptNumber,
    latestNumbers: [...newer.latestNumbers, ...older.latestNumbers],
    latestScore: newer.latestScore,
    attemptCount: older.attemptCount + newer.attemptCount,
    missCount: older.missCount + newer.missCount,
    failureCount: older.failureCount + newer.failureCount,
    strokeMisses,
  };
}

export const characterTotalsTable = createTable({
  name: 'characterTotals',
  rowSchema: compileLazily(characterTotalsSchema),
  maxPageLength: 4000,
  getRowId: (totals) => totals.code,
  mergeRows: (older, newer) =>
    newer.firstAttemptNumber <= older.firstAttemptNumber ? newer : sumTotals(older, newer),
});

/** `attempt` must be completed. Returns `totals` itself when it already includes the attempt. */
export function addAttemptToCharacterTotals(
  totals: CharacterTotals | undefined,
  attempt: FinishedAttempt,
): CharacterTotals {
  if (totals && totals.latestNumbers[0] >= attempt.number) return totals;
  const misses = decodeStrokeMisses(attempt.encodedStrokes);
  const attemptTotals: CharacterTotals = {
    code: attempt.code,
    firstAttemptNumber: attempt.number,
    latestNumbers: [attempt.number],
    latestScore: attempt.score,
    attemptCount: 1,
    missCount: attempt.misses,
    failureCount: isRecallAttempt(attempt) && !isPassingAttempt(attempt) ? 1 : 0,
    strokeMisses: Object.fromEntries(
      misses.map(({ strokeIndex, reason }) => [`${strokeIndex}:${reason}`, 1]),
    ),
  };
  if (!totals) return attemptTotals;
  const pageIndex = getLogPageIndex(attempt.number);
  const earlierNumbers = totals.latestNumbers.filter((number) => getLogPageIndex(number) < pageIndex);
  const latestNumbers = [attempt.number, ...earlierNumbers].slice(0, LINKED_PAGE_COUNT);
  return { ...sumTotals(totals, attemptTotals), latestNumbers };
}

/** The stroke missed most often, with its commonest reason. Null when no stroke was missed. */
export function findCommonestMiss({ strokeMisses }: CharacterTotals): StrokeMiss | null {
  const misses = Object.entries(strokeMisses).map(([key, count]) => {
    const [strokeIndex, reason] = key.split(':');
    return { strokeIndex: Number(strokeIndex), reason: reason as StrokeMiss['reason'], count };
  });
  const countStrokeMisses = (strokeIndex: number): number =>
    misses.reduce((sum, miss) => (miss.strokeIndex === strokeIndex ? sum + miss.count : sum), 0);
  const [commonest] = [...misses].sort(
    (a, b) => countStrokeMisses(b.strokeIndex) - countStrokeMisses(a.strokeIndex) || b.count - a.count,
  );
  return commonest ? { strokeIndex: commonest.strokeIndex, reason: commonest.reason } : null;
}
