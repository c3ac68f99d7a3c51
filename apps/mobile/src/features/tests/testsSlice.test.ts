import { answerTestItem, launchAppWithProfile, TEST_ITEMS } from '../../../dev/testing/headlessApp';
import { startAttempt } from '../history/attemptThunks';
import { findNextItemIndex, selectPastTests, selectRunningTest, selectTest } from './testsSlice';
import { startTest } from './testThunks';

async function launchWithTest() {
  const app = await launchAppWithProfile();
  return { app, testId: app.dispatch(startTest({ type: 'favorites' }, TEST_ITEMS)) };
}

describe('tests', () => {
  it('finishes with the number of items that scored at least 60', async () => {
    const { app, testId } = await launchWithTest();

    for (const [itemIndex, score] of [90, 59, 60, 0, 100].entries())
      await answerTestItem(app, testId, itemIndex, score);

    expect(app.select(selectPastTests)).toMatchObject([{ id: testId, state: 'done', correct: 3 }]);
  });

  it('resumes after a kill at the item that was in progress', async () => {
    const { app, testId } = await launchWithTest();
    await answerTestItem(app, testId, 0, 90);
    app.dispatch(startAttempt({ code: '二', kind: 'test', grid: 'mi', testItem: { testId, itemIndex: 1 } }));

    const test = (await app.restart()).select(selectRunningTest);

    expect([test.id, findNextItemIndex(test)]).toEqual([testId, 1]);
  });

  it("keeps an item's first result", async () => {
    const { app, testId } = await launchWithTest();
    const attempt = await answerTestItem(app, testId, 0, 20);

    await answerTestItem(app, testId, 0, 100);

    expect(app.select(selectTest, testId).items[0].result).toEqual({
      attemptNumber: attempt.number,
      score: 20,
      passed: false,
    });
  });

  it('replaces the running test with a new one', async () => {
    const { app, testId } = await launchWithTest();

    app.dispatch(startTest({ type: 'level', levelId: 'pre' }, TEST_ITEMS));

    expect(app.select(selectTest, testId)).toBeUndefined();
  });

  it('refuses fewer than 5 items, and keeps the running test', async () => {
    const { app, testId } = await launchWithTest();

    expect(() => app.dispatch(startTest({ type: 'favorites' }, TEST_ITEMS.slice(1)))).toThrow('items');

    expect(app.select(selectRunningTest).id).toBe(testId);
  });
});
