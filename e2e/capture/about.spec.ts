import { aboutStrings } from '../../apps/mobile/src/locales/about';
import { homeStrings } from '../../apps/mobile/src/locales/home';
import { settingsStrings } from '../../apps/mobile/src/locales/settings';
import { expect, test } from '../support/test';

test('About and a licence', async ({ app }) => {
  const { groups } = app.getStrings(aboutStrings);
  await app.open('sample');
  await app.press(app.getStrings(homeStrings).shortcuts.Settings);
  await app.press(app.getStrings(settingsStrings).about);
  await app.capture('about');

  await app.page.getByText(groups.app.footer).scrollIntoViewIfNeeded();
  await app.capture('about-credits');

  await app.press(/^Make Me a Hanzi/);
  await expect(app.page.getByText('NOTICE OF CHANGES', { exact: true })).toBeVisible();
  await app.capture('about-license');
});
