import { commonStrings } from '../../apps/mobile/src/locales/common';
import { profileStrings } from '../../apps/mobile/src/locales/profiles';
import { textbookStrings } from '../../apps/mobile/src/locales/textbook';
import { expect, test } from '../support/test';

/** The share of a small phone's height that its keyboard takes. */
const KEYBOARD_FRACTION = 0.45;

test('first run', async ({ app, page, viewport }) => {
  const strings = app.getStrings(profileStrings);
  await app.open();
  await app.capture('first-run', 2500);

  await app.press(strings.start);
  await page.setViewportSize({ ...viewport, height: Math.round(viewport.height * (1 - KEYBOARD_FRACTION)) });
  await expect(app.getText(strings.emptyName)).toBeInViewport();
  await app.capture('first-run-keyboard');
  await page.setViewportSize(viewport);

  await app.enterText(strings.nameLabel, '小雨');
  await app.press(app.getStrings(textbookStrings).grade(2));
  await app.capture('first-run-filled');
  await app.press(strings.start);
  await expect(app.getControl(app.getStrings(commonStrings).tabs.Home)).toBeVisible();
  await app.capture('first-run-home');
});
