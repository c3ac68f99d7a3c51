import { commonStrings } from '../../apps/mobile/src/locales/common';
import { favoriteStrings } from '../../apps/mobile/src/locales/favorites';
import { progressStrings } from '../../apps/mobile/src/locales/progress';
import { test } from '../support/test';

test('favourites and progress', async ({ app }) => {
  const { tabs } = app.getStrings(commonStrings);
  const strings = app.getStrings(progressStrings);
  await app.open('sample');
  await app.press(tabs.Favorites);
  await app.capture('favorites');

  const row = await app.getControl(/^短,/).boundingBox();
  const y = row.y + row.height / 2;
  await app.sendTouch('touchStart', [{ x: row.x + 220, y }]);
  for (let offset = 200; offset >= 60; offset -= 20)
    await app.sendTouch('touchMove', [{ x: row.x + offset, y }]);
  await app.capture('favorites-swipe');
  await app.endStroke();
  await app.getControl(app.getStrings(favoriteStrings).undo).waitFor();
  await app.capture('favorites-undo');

  await app.press(tabs.Progress);
  await app.capture('progress-week');
  await app.press(strings.period(30));
  await app.capture('progress-month');
  await app.getText(strings.pastTests).evaluate((heading) => heading.scrollIntoView());
  await app.capture('progress-tests');
  await app.press(/^短,/);
  await app.capture('progress-attempts');
  await app.press(new RegExp(strings.kinds.test));
  await app.capture('progress-attempt');
});
