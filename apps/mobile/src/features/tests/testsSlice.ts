import { LEVEL_IDS } from '@inkgrid/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  compileLazily,
  countSchema,
  idSchema,
  lessonIdSchema,
  listItemSchema,
  scoreSchema,
  timestampSchema,
  titleSchema,
} from '../../store/fieldSchemas';
import { createTable, type Rows } from '../../store/table';
import type { RootState } from '../appState/rootReducer';
import { attemptNumberSchema, isPassingAttempt, type FinishedAttempt } from '../history/attempt';
import { selectActiveHistoryId } from '../profiles/profilesSlice';

export const MIN_TEST_ITEM_COUNT = 5;
export const MAX_TEST_ITEM_COUNT = 30;

/** A `title` is a copy, so that a past test keeps its name without loading or outliving its source. */
const testSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lesson'), lessonId: lessonIdSchema, title: titleSchema }),
  z.object({ type: z.literal('favorites') }),
  z.object({ type: z.literal('level'), levelId: z.enum(LEVEL_IDS) }),
  z.object({ type: z.literal('wordList'), wordListId: idSchema, title: titleSchema }),
]);

const testItemSchema = listItemSchema.extend({
  /** Absent until the item is answered. `attemptNumber` is null while the attempt is deferred. */
  result: z
    .object({ attemptNumber: attemptNumberSchema.nullable(), score: scoreSchema, passed: z.boolean() })
    .optional(),
});

const testSchema = z.object({
  id: idSchema,
  source: testSourceSchema,
  createdAt: timestampSchema,
  state: z.enum(['running', 'done']),
  correct: countSchema,
  items: z.array(testItemSchema).min(MIN_TEST_ITEM_COUNT).max(MAX_TEST_ITEM_COUNT),
});

export type TestSource = z.infer<typeof testSourceSchema>;
export type TestItem = z.infer<typeof testItemSchema>;
export type Test = z.infer<typeof testSchema>;

export const testsTable = createTable({
  name: 'tests',
  rowSchema: compileLazily(testSchema),
  maxPageLength: 8000,
  getRowId: (test) => test.id,
});

/** The item at which the test resumes; -1 when it is done. */
export function findNextItemIndex(test: Pick<Test, 'items'>): number {
  return test.items.findIndex((item) => item.result === undefined);
}

/** Only the first completed attempt of an item counts. Its record replaces the result that it gave while deferred. */
export function applyAttemptToTest(
  test: Test,
  attempt: Pick<FinishedAttempt, 'testItem' | 'score'> & { number: number | null },
): Test {
  const result = { attemptNumber: attempt.number, score: attempt.score, passed: isPassingAttempt(attempt) };
  const acceptsResult = (item: TestItem): boolean =>
    !item.result || (item.result.attemptNumber === null && attempt.number !== null);
  const items = test.items.map((item, index) =>
    index === attempt.testItem?.itemIndex && acceptsResult(item) ? { ...item, result } : item,
  );
  return {
    ...test,
    items,
    state: findNextItemIndex({ items }) < 0 ? 'done' : 'running',
    correct: items.filter((item) => item.result?.passed).length,
  };
}

function selectTestRows(state: RootState): Rows<Test> {
  return testsTable.getRows(state.tests, selectActiveHistoryId(state));
}

export function selectTest(state: RootState, testId: string): Test | undefined {
  return selectTestRows(state)[testId];
}

const selectTestsNewestFirst = createSelector([selectTestRows], (rows) =>
  Object.values(rows)
    .reverse()
    .sort((a, b) => b.createdAt - a.createdAt),
);

export function selectRunningTest(state: RootState): Test | undefined {
  return selectTestsNewestFirst(state).find((test) => test.state === 'running');
}

/** Newest first. */
export const selectPastTests = createSelector([selectTestsNewestFirst], (tests): readonly Test[] =>
  tests.filter((test) => test.state === 'done'),
);
