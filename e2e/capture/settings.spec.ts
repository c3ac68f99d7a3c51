import { commonStrings } from '../../apps/mobile/src/locales/common';
import { homeStrings } from '../../apps/mobile/src/locales/home';
import { practiceStrings } from '../../apps/mobile/src/locales/practice';
import { profileStrings } from '../../apps/mobile/src/locales/profiles';
import { settingsStrings } from '../../apps/mobile/src/locales/settings';
import { textbookStrings } from '../../apps/mobile/src/locales/textbook';
import { openCharacter } from '../support/navigation';
import { expect, test } from '../support/test';

const LONGEST_NAME = 'Wolfeschlegelsteinha';

function startWith(title) {
  return new RegExp(`^${title},`);
}

test('settings and profiles', async ({ app }) => {
  const common = app.getStrings(commonStrings);
  const profiles = app.getStrings(profileStrings);
  const textbook = app.getStrings(textbookStrings);
  const strings = app.getStrings(settingsStrings);
  await app.open('sample');
  await app.press(profiles.openSwitcher('小明'));
  await app.capture('profile-switcher');
  await app.press(common.close);

  await app.press(app.getStrings(homeStrings).shortcuts.Settings);
  await app.capture('settings');
  for (const name of ['grid', 'mode', 'inkColor']) {
    await app.press(startWith(strings[name]));
    await app.capture(`settings-${name}`);
    await app.press(common.close);
  }
  await app.press(strings.reset);
  await app.capture('settings-reset');
  await app.press(strings.resetConfirm);
  await app.getControl(strings.about).scrollIntoViewIfNeeded();
  await app.capture('settings-end');

  await app.press(profiles.add);
  await app.enterText(profiles.nameLabel, LONGEST_NAME);
  await app.press(textbook.grade(6));
  await app.capture('profile-add');
  await app.press(profiles.create);
  await app.capture('settings-long-name');
  await app.press(profiles.edit(LONGEST_NAME));
  await app.press(textbook.systems['5-4']);
  await app.capture('profile-grade-required');
  await app.press(profiles.delete);
  await app.capture('profile-delete');
});

test('left-handed layout', async ({ app, page, viewport }) => {
  const common = app.getStrings(commonStrings);
  const practice = app.getStrings(practiceStrings);
  await app.open('sample');
  await app.press(app.getStrings(homeStrings).shortcuts.Settings);
  await app.press(app.getStrings(settingsStrings).switches.leftHanded.title);
  await app.press(common.back);
  await openCharacter(app, '火');
  await app.press(common.practise);
  const medians = await app.loadMedians('火');
  await app.drawStroke(medians[0]);
  await app.drawStroke(medians[2]);
  await app.capture('practice-left-handed', 100);

  const modelBox = await app.getControl(practice.model).boundingBox();
  const restartBox = await app.getControl(practice.restart).boundingBox();
  const gridBox = await page.getByTestId('ink-surface').boundingBox();
  expect(restartBox.x).toBeLessThan(modelBox.x);
  expect(gridBox.x + gridBox.width < restartBox.x).toBe(viewport.width > viewport.height);
});
