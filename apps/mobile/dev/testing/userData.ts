import { selectFavorites } from '../../src/features/favorites/favoritesSlice';
import { decodeAttempt } from '../../src/features/history/attempt';
import { findLastLogPageIndex, readLogPage } from '../../src/features/history/attemptLog';
import { loadCharacterAttempts } from '../../src/features/history/historyQueries';
import {
  selectAverageScore,
  selectCharacterTotals,
  selectCompletedCount,
  selectDailyCounts,
} from '../../src/features/history/historySelectors';
import { selectActiveHistoryId, selectProfiles } from '../../src/features/profiles/profilesSlice';
import { switchProfile } from '../../src/features/profiles/profileThunks';
import { selectSettings } from '../../src/features/settings/settingsSlice';
import { selectSheets } from '../../src/features/sheets/sheetsSlice';
import { selectPastTests, selectRunningTest } from '../../src/features/tests/testsSlice';
import { selectWordLists } from '../../src/features/wordLists/wordListsSlice';

/** Reads every stored log page, so that a record which the totals miss is still found. */
function readAllAttempts(app) {
  return app.dispatch(async (_dispatch, getState, { storage }) => {
    const historyId = selectActiveHistoryId(getState());
    const attempts = [];
    const lastPageIndex = await findLastLogPageIndex(storage, historyId);
    for (let pageIndex = 0; pageIndex <= lastPageIndex; pageIndex++) {
      attempts.push(...((await readLogPage(storage, historyId, pageIndex)).data ?? []).map(decodeAttempt));
    }
    return attempts;
  });
}

async function readCharacterData(
  app,
  { code, latestScore, attemptCount, missCount, failureCount, strokeMisses },
) {
  const attemptIds = [];
  let cursor;
  do {
    const page = await app.dispatch(loadCharacterAttempts(code, cursor));
    attemptIds.push(...page.attempts.map((attempt) => attempt.id));
    cursor = page.nextCursor;
  } while (cursor);
  return [code, { latestScore, attemptCount, missCount, failureCount, strokeMisses, attemptIds }];
}

/** All that the screens can show of the active profile, read through the selectors and queries. */
export async function readProfileData(app) {
  await app.flush();
  const characterTotals = Object.values(app.select(selectCharacterTotals));
  return {
    settings: app.select(selectSettings),
    favorites: app.select(selectFavorites),
    wordLists: app.select(selectWordLists),
    sheets: app.select(selectSheets),
    pastTests: app.select(selectPastTests),
    runningTest: app.select(selectRunningTest),
    attempts: await readAllAttempts(app),
    completedCount: app.select(selectCompletedCount),
    averageScore: app.select(selectAverageScore),
    dailyCounts: app.select(selectDailyCounts, app.getToday(), 30),
    characters: Object.fromEntries(
      await Promise.all(characterTotals.map((totals) => readCharacterData(app, totals))),
    ),
  };
}

/** The data of every profile, without the ids that a restore replaces. It leaves the last profile active. */
export async function readUserData(app) {
  const profiles = [];
  for (const { id, name, system, grade, createdAt, currentLesson } of app.select(selectProfiles)) {
    await app.dispatch(switchProfile(id));
    profiles.push({ name, system, grade, createdAt, currentLesson, ...(await readProfileData(app)) });
  }
  await app.flush();
  return profiles;
}

/** Asserts that the totals in `profileData` equal those that its attempts add up to. */
export function expectTotalsToEqualHistory({
  attempts,
  completedCount,
  averageScore,
  dailyCounts,
  characters,
}) {
  const completed = attempts.filter((attempt) => attempt.state === 'completed');
  const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

  expect(completedCount).toBe(completed.length);
  expect(averageScore).toBe(
    completed.length === 0 ? null : Math.round(sumField(completed, 'score') / completed.length),
  );
  expect(dailyCounts.map(({ count }) => count)).toEqual(
    dailyCounts.map(({ localDay }) => completed.filter((attempt) => attempt.localDay === localDay).length),
  );
  expect(Object.keys(characters).sort()).toEqual(
    [...new Set(completed.map((attempt) => attempt.code))].sort(),
  );
  for (const [code, totals] of Object.entries(characters)) {
    const newestFirst = completed.filter((attempt) => attempt.code === code).reverse();
    expect(totals).toMatchObject({
      attemptIds: newestFirst.map((attempt) => attempt.id),
      attemptCount: newestFirst.length,
      latestScore: newestFirst[0].score,
      missCount: sumField(newestFirst, 'misses'),
      failureCount: newestFirst.filter(({ kind, score }) => kind !== 'practice' && score < 60).length,
    });
  }
}
