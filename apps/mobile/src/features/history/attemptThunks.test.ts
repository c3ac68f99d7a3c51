import { DAY_MS } from '@inkgrid/core';
import {
  createAttemptResult,
  dictateCharacter,
  launchAppWithProfile,
  writeCharacter,
} from '../../../dev/testing/headlessApp';
import { selectFavorite } from '../favorites/favoritesSlice';
import { ATTEMPTS_PER_PAGE } from './attemptLog';
import { abandonAttempt, completeAttempt, giveUpAttempt, startAttempt } from './attemptThunks';
import { loadAttempt, loadCharacterAttempts } from './historyQueries';
import {
  selectAverageScore,
  selectCompletedCount,
  selectDailyCounts,
  selectMostMissedCharacters,
  selectTodayCount,
  selectWellWrittenCodes,
} from './historySelectors';

const DICTATION = { code: '火', kind: 'dictation', grid: 'mi' };

describe('attempts', () => {
  it('keeps a completed attempt and its stroke results across a restart', async () => {
    const app = await launchAppWithProfile();
    const attempt = await writeCharacter(app, '火', {
      score: 72,
      misses: [{ strokeIndex: 2, reason: 'order' }],
    });

    const storedAttempt = await (await app.restart()).dispatch(loadAttempt(attempt.number));

    expect(storedAttempt).toEqual(attempt);
    expect(storedAttempt).toMatchObject({ code: '火', state: 'completed', score: 72, misses: 1 });
    expect(storedAttempt.strokeResults[2]).toMatchObject({
      index: 2,
      tries: 2,
      ok: false,
      failReason: 'order',
    });
  });

  it('leaves an abandoned attempt out of the average and the favourites', async () => {
    const app = await launchAppWithProfile();
    await writeCharacter(app, '水', { score: 90 });

    await app.dispatch(abandonAttempt(app.dispatch(startAttempt(DICTATION))));

    expect(app.select(selectAverageScore)).toBe(90);
    expect(app.select(selectFavorite, '火')).toBeUndefined();
  });

  it('abandons at launch an attempt that was in progress', async () => {
    const app = await launchAppWithProfile();
    const attemptId = app.dispatch(startAttempt(DICTATION));

    const restartedApp = await app.restart();

    expect(await restartedApp.dispatch(loadAttempt(1))).toMatchObject({ id: attemptId, state: 'abandoned' });
  });

  it('records an attempt once when it is finished twice', async () => {
    const app = await launchAppWithProfile();
    const attemptId = app.dispatch(startAttempt(DICTATION));

    void app.dispatch(completeAttempt(attemptId, createAttemptResult()));

    expect(await app.dispatch(abandonAttempt(attemptId))).toBeNull();
    expect(app.select(selectCompletedCount)).toBe(1);
  });

  it('counts giving up as a completed failure with score 0', async () => {
    const app = await launchAppWithProfile();
    const attemptId = app.dispatch(startAttempt(DICTATION));

    const attempt = await app.dispatch(giveUpAttempt(attemptId, { misses: 0, strokeResults: [] }));

    expect(attempt).toMatchObject({ state: 'completed', score: 0, isGivenUp: true });
    expect(app.select(selectFavorite, '火')).toMatchObject({ errorCount: 1 });
  });

  it("pages through a character's attempts newest first", async () => {
    const app = await launchAppWithProfile();
    for (let score = 1; score <= 45; score++) {
      await writeCharacter(app, '火', { score });
      await writeCharacter(app, '水');
    }

    const firstPage = await app.dispatch(loadCharacterAttempts('火'));
    const lastPage = await app.dispatch(loadCharacterAttempts('火', firstPage.nextCursor));

    const scores = [...firstPage.attempts, ...lastPage.attempts].map((attempt) => attempt.score);
    expect(scores).toEqual(Array.from({ length: 45 }, (_, index) => 45 - index));
    expect(lastPage.nextCursor).toBeNull();
  });

  it("reads only the log pages that hold a character's attempts", async () => {
    const app = await launchAppWithProfile();
    for (const code of `火${'水'.repeat(4 * ATTEMPTS_PER_PAGE)}火`) await writeCharacter(app, code);
    await app.flush();
    const getItem = jest.spyOn(app.storage, 'getItem');

    const { attempts } = await app.dispatch(loadCharacterAttempts('火'));

    expect([attempts.length, getItem.mock.calls.length]).toEqual([2, 2]);
  });

  it("finds a character's attempts beyond an unreadable log page", async () => {
    const app = await launchAppWithProfile();
    for (let count = 0; count <= 2 * ATTEMPTS_PER_PAGE; count++) await writeCharacter(app, '火');
    await app.flush();
    app.storage.readFaults.set(
      [...app.storage.values.keys()].find((key) => key.endsWith('/attempts/1')),
      'reject',
    );

    const { attempts } = await app.dispatch(loadCharacterAttempts('火'));

    expect(attempts).toHaveLength(ATTEMPTS_PER_PAGE + 1);
  });
});

describe('progress', () => {
  it('starts a new count at local midnight', async () => {
    const app = await launchAppWithProfile();
    await writeCharacter(app, '火');

    app.clock.advance(DAY_MS / 4);

    expect(app.select(selectTodayCount, app.getToday())).toBe(0);
    expect(app.select(selectTodayCount, app.getToday() - 1)).toBe(1);
  });

  it('charts the last 30 days of a longer history', async () => {
    const app = await launchAppWithProfile();
    for (let day = 0; day < 60; day++) {
      app.clock.advance(DAY_MS);
      for (let count = 0; count < day % 3; count++) await writeCharacter(app, '火');
    }

    const counts = app.select(selectDailyCounts, app.getToday(), 30).map(({ count }) => count);

    expect(counts).toEqual(Array.from({ length: 30 }, (_, index) => index % 3));
  });

  it('keeps the earlier days when the clock jumps a year ahead and back', async () => {
    const app = await launchAppWithProfile();
    await writeCharacter(app, '火');

    app.clock.advance(365 * DAY_MS);
    await writeCharacter(app, '火');
    app.clock.advance(-365 * DAY_MS);

    expect(app.select(selectTodayCount, app.getToday())).toBe(1);
  });

  it('names the stroke and reason missed most often', async () => {
    const app = await launchAppWithProfile();
    for (const [strokeIndex, reason] of [
      [0, 'start'],
      [2, 'end'],
      [2, 'order'],
      [2, 'order'],
    ]) {
      await writeCharacter(app, '火', { misses: [{ strokeIndex, reason }] });
    }

    expect(app.select(selectMostMissedCharacters)).toMatchObject([
      { code: '火', missCount: 4, commonestMiss: { strokeIndex: 2, reason: 'order' } },
    ]);
  });

  it('ranks the ten characters with the most errors', async () => {
    const app = await launchAppWithProfile();
    const codes = [...'甲乙丙丁戊己庚辛壬癸子丑'];
    for (const [failureCount, code] of codes.entries()) {
      for (let count = 0; count < failureCount; count++) await dictateCharacter(app, code, 0);
    }

    const rankedCodes = app.select(selectMostMissedCharacters).map(({ code }) => code);

    expect(rankedCodes).toEqual(codes.slice(2).reverse());
  });

  it('marks a character as well written while its latest score is at least 80', async () => {
    const app = await launchAppWithProfile();
    await writeCharacter(app, '火', { score: 80 });
    await writeCharacter(app, '水', { score: 95 });
    await writeCharacter(app, '水', { score: 79 });

    expect([...app.select(selectWellWrittenCodes)]).toEqual(['火']);
  });
});
