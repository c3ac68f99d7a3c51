import { commonStrings } from '../../apps/mobile/src/locales/common';
import { searchStrings } from '../../apps/mobile/src/locales/search';
import { searchFromHome } from '../support/navigation';
import { test } from '../support/test';

test('search', async ({ app }) => {
  const strings = app.getStrings(searchStrings);
  await app.open('sample');
  await searchFromHome(app, '');
  await app.capture('search-prompt');
  for (const [name, query] of Object.entries({
    pinyin: 'huo',
    sentence: '小蝌蚪找妈妈',
    english: 'fire',
    empty: 'qqq',
    'too-long': '字'.repeat(300),
  })) {
    await app.enterText(strings.title, query);
    await app.capture(`search-${name}`);
  }

  await app.press(strings.modes.radical);
  await app.capture('search-radical-picker');
  await app.press(strings.radicalLabel('口'));
  await app.press('+3');
  await app.capture('search-radical-results');

  await app.press(strings.modes.strokes);
  await app.capture('search-stroke-picker');
  await app.press(app.getStrings(commonStrings).strokeCount(4));
  await app.capture('search-stroke-results');
});
