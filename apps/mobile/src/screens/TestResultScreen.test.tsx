import { screen } from '@testing-library/react-native';
import { loadStoredStore, pressControl, renderApp } from '../../dev/testing/renderApp';
import { selectFavorites } from '../features/favorites/favoritesSlice';
import { removeFavorite } from '../features/favorites/favoriteThunks';
import { completeAttempt, startAttempt } from '../features/history/attemptThunks';
import { startTest } from '../features/tests/testThunks';

const CODES = [...'人八十二大'];

/** Stores a finished test with these scores, and opens it from Progress. */
async function openPastTest(scores, prepareMore) {
  const services = await renderApp({
    async prepare(dispatch) {
      const testId = dispatch(
        startTest(
          { type: 'level', levelId: 'pre' },
          CODES.map((code) => ({ code })),
        ),
      );
      for (const [itemIndex, score] of scores.entries()) {
        const attemptId = dispatch(
          startAttempt({ code: CODES[itemIndex], kind: 'test', grid: 'mi', testItem: { testId, itemIndex } }),
        );
        await dispatch(
          completeAttempt(attemptId, { score, structureScore: 90, misses: 0, strokeResults: [] }),
        );
      }
      prepareMore?.(dispatch);
    },
  });
  await pressControl(/^Progress/);
  await pressControl(/\d\/5$/);
  return services;
}

async function loadErrorCounts(services) {
  const favorites = selectFavorites((await loadStoredStore(services)).getState());
  return Object.fromEntries(favorites.map(({ code, errorCount }) => [code, errorCount]));
}

describe("a test's result", () => {
  it('shows each failure as added to Favourites', async () => {
    await openPastTest([30, 90, 90, 90, 59]);

    expect(screen.getAllByText('Added to favourites')).toHaveLength(2);
  });

  it('counts each failure once in Favourites', async () => {
    const services = await openPastTest([30, 90, 90, 90, 59]);

    expect(await loadErrorCounts(services)).toEqual({ 人: 1, 大: 1 });
  });

  it('adds a failure that was removed from Favourites, without counting its error again', async () => {
    const services = await openPastTest([30, 90, 90, 90, 59], (dispatch) => dispatch(removeFavorite('人')));

    await pressControl('Add to favourites, 人');

    expect(await loadErrorCounts(services)).toEqual({ 人: 0, 大: 1 });
  });

  it('practises the failures', async () => {
    await openPastTest([30, 90, 90, 90, 59]);

    await pressControl('Practise these');

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('makes a sheet of the failures', async () => {
    await openPastTest([30, 90, 90, 90, 59]);

    await pressControl('Make sheet');

    expect(screen.getByDisplayValue(/^人\s*大$/)).toBeOnTheScreen();
  });

  it('names its date and source', async () => {
    await openPastTest([60, 90, 90, 90, 100]);

    expect(screen.getByText('Today · Preschool')).toBeOnTheScreen();
  });

  it('offers no practice when all are correct', async () => {
    await openPastTest([60, 90, 90, 90, 100]);

    expect(screen.queryByLabelText('Practise these')).toBeNull();
  });
});
