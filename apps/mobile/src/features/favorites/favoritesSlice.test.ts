import { DAY_MS } from '@inkgrid/core';
import { dictateCharacter, launchAppWithProfile, writeCharacter } from '../../../dev/testing/headlessApp';
import { selectDueFavorites, selectFavorite, selectFavorites, selectIsFavorite } from './favoritesSlice';
import { addFavorite, removeFavorite, restoreFavorite, toggleFavorite } from './favoriteThunks';

function getDueCodes(app) {
  return app.select(selectDueFavorites, app.getToday()).map(({ code }) => code);
}

describe('favourites', () => {
  it.each([
    ['dictation', 59, true],
    ['dictation', 60, false],
    ['test', 59, true],
    ['practice', 0, false],
  ])('after a %s attempt with score %i, being a favourite is %s', async (kind, score, expected) => {
    const app = await launchAppWithProfile();

    await writeCharacter(app, '火', { kind, score });

    expect(app.select(selectIsFavorite, '火')).toBe(expected);
  });

  it('raises errorCount and lastErrorAt on another failure', async () => {
    const app = await launchAppWithProfile();
    const firstAttempt = await dictateCharacter(app, '火', 40);

    const secondAttempt = await dictateCharacter(app, '火', 40);

    expect(app.select(selectFavorite, '火')).toMatchObject({
      errorCount: 2,
      addedAt: firstAttempt.finishedAt,
      lastErrorAt: secondAttempt.finishedAt,
    });
  });

  it('does not count a failure again when the user also adds it', async () => {
    const app = await launchAppWithProfile();
    await dictateCharacter(app, '火', 40);

    app.dispatch(addFavorite({ code: '火' }));

    expect(app.select(selectFavorite, '火').errorCount).toBe(1);
  });

  it('keeps the reading and word that were failed', async () => {
    const app = await launchAppWithProfile();
    const prompt = { reading: 'zhǎng', word: { text: '长大', pinyin: ['zhǎng', 'dà'] } };

    await writeCharacter(app, '长', { ...prompt, kind: 'dictation', score: 0 });

    expect(app.select(selectFavorite, '长')).toMatchObject(prompt);
  });

  it('sorts by last error, with those never failed at the end', async () => {
    const app = await launchAppWithProfile();
    for (const code of '火水火') await dictateCharacter(app, code, 0);
    app.dispatch(toggleFavorite({ code: '山' }));

    expect(app.select(selectFavorites).map(({ code }) => code)).toEqual(['火', '水', '山']);
  });

  it('removes a favourite on the second toggle', async () => {
    const app = await launchAppWithProfile();

    app.dispatch(toggleFavorite({ code: '火' }));
    await app.flush();
    app.dispatch(toggleFavorite({ code: '火' }));

    expect((await app.restart()).select(selectFavorites)).toEqual([]);
  });

  it('restores a removed favourite as it was', async () => {
    const app = await launchAppWithProfile();
    await dictateCharacter(app, '火', 40);
    const favorite = app.select(selectFavorite, '火');

    app.dispatch(removeFavorite('火'));
    app.dispatch(restoreFavorite(favorite));

    expect(app.select(selectFavorites)).toEqual([favorite]);
  });
});

describe('review', () => {
  async function launchWithFavorite() {
    const app = await launchAppWithProfile();
    app.dispatch(addFavorite({ code: '火' }));
    return app;
  }

  it('is due on the next local day after a passed dictation', async () => {
    const app = await launchWithFavorite();

    await dictateCharacter(app, '火', 90);
    const codesDueToday = getDueCodes(app);
    app.clock.advance(DAY_MS / 4);

    expect([codesDueToday, getDueCodes(app)]).toEqual([[], ['火']]);
  });

  it('stays due after practice with the model', async () => {
    const app = await launchWithFavorite();

    await writeCharacter(app, '火', { score: 100 });

    expect(getDueCodes(app)).toEqual(['火']);
  });

  it('is due again at once after a failure', async () => {
    const app = await launchWithFavorite();
    await dictateCharacter(app, '火', 90);

    await dictateCharacter(app, '火', 10);

    expect(getDueCodes(app)).toEqual(['火']);
  });

  it('follows the local date after a change of time zone', async () => {
    const app = await launchWithFavorite();
    await dictateCharacter(app, '火', 90);

    app.clock.setUtcOffsetMinutes(14 * 60);

    expect(getDueCodes(app)).toEqual(['火']);
  });
});
