import { screen } from '@testing-library/react-native';
import { saveList } from '../../dev/testing/dictation';
import { loadStoredStore, pressControl, renderApp } from '../../dev/testing/renderApp';
import { addFavorite } from '../features/favorites/favoriteThunks';
import { selectRunningTest } from '../features/tests/testsSlice';
import { startTest } from '../features/tests/testThunks';

const ITEMS = [...'一二三四五'].map((code) => ({ code }));

async function openTests(prepare) {
  const services = await renderApp({ prepare });
  await pressControl('Tests');
  return services;
}

async function loadRunningTest(services) {
  return selectRunningTest((await loadStoredStore(services)).getState());
}

function listCodes(test) {
  return test.items.map(({ code }) => code).sort();
}

describe('choosing a test', () => {
  it('draws the current lesson without repeats, capped at its size', async () => {
    const services = await openTests();

    await pressControl('Start test');

    expect(listCodes(await loadRunningTest(services))).toEqual([...'两条哪宽那短孩成'].sort());
  });

  it('draws the chosen count from a level', async () => {
    const services = await openTests();
    await pressControl('Level');
    await pressControl('HSK');
    await pressControl('Increase: Questions');

    await pressControl('Start test');

    const test = await loadRunningTest(services);
    expect([test.source, new Set(listCodes(test)).size]).toEqual([{ type: 'level', levelId: 'hsk1' }, 11]);
  });

  it('draws no character without stroke data from an own list', async () => {
    const entries = ['大人 dà rén', '人口 rén kǒu', '火山 huǒ shān', '\u{20000} hē'];
    const services = await openTests((dispatch) => dispatch(saveList('Monday', entries)));
    await pressControl('Own list');

    await pressControl('Start test');

    expect(listCodes(await loadRunningTest(services))).toEqual([...'大人口火山'].sort());
  });

  it('offers a dictation of a source with fewer than 5 characters', async () => {
    await openTests((dispatch) => ITEMS.slice(0, 2).forEach((item) => dispatch(addFavorite(item))));
    await pressControl('Favourites');
    expect(screen.getByText(/only 2 characters, and a test needs 5/)).toBeOnTheScreen();

    await pressControl('Dictation of 2 characters');

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('cannot start from an empty source', async () => {
    await openTests();

    await pressControl('Favourites');

    expect(screen.getByLabelText('Start test')).toBeDisabled();
  });
});

describe('an unfinished test', () => {
  const prepare = (dispatch) => dispatch(startTest({ type: 'favorites' }, ITEMS));

  it('is replaced only after confirmation', async () => {
    const services = await openTests(prepare);
    await pressControl('Start test');
    expect((await loadRunningTest(services)).source.type).toBe('favorites');

    await pressControl('Start anew');

    expect((await loadRunningTest(services)).source.type).toBe('lesson');
  });

  it('can be discarded', async () => {
    const services = await openTests(prepare);
    await pressControl('Discard');

    await pressControl('Discard test');

    expect(await loadRunningTest(services)).toBeUndefined();
  });
});
