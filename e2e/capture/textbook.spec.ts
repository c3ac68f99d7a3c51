import { commonStrings } from '../../apps/mobile/src/locales/common';
import { homeStrings } from '../../apps/mobile/src/locales/home';
import { levelStrings } from '../../apps/mobile/src/locales/levels';
import { textbookStrings } from '../../apps/mobile/src/locales/textbook';
import { createFirstProfile } from '../support/navigation';
import { test } from '../support/test';

test('home, textbook and level lists', async ({ app }) => {
  const common = app.getStrings(commonStrings);
  const home = app.getStrings(homeStrings);
  const strings = app.getStrings(textbookStrings);
  await app.open('sample');
  await app.capture('home');
  await app.press(home.changeLesson);
  await app.capture('home-lesson-picker');
  await app.press(strings.grade(1));
  await app.press(/a o e/);
  await app.capture('home-lesson-without-list');

  await app.press(home.shortcuts.LevelLists);
  await app.capture('levels-primary');
  await app.press(app.getStrings(levelStrings).groups.hsk2025);
  await app.capture('levels-hsk');
  await app.press(common.back);

  await app.press(common.tabs.Textbook);
  await app.press(/天地人/);
  await app.press(strings.listTypes.writing);
  await app.capture('lesson-missing-list');
  await app.press(common.back);
  await app.press(strings.grade(2));
  await app.capture('textbook');
  await app.press(strings.systems['5-4']);
  await app.capture('textbook-5-4');
  await app.press(/小蝌蚪找妈妈/);
  await app.capture('lesson-writing');
  await app.press(strings.listTypes.words);
  await app.capture('lesson-words');
});

test('a new profile without a grade', async ({ app }) => {
  const { tabs } = app.getStrings(commonStrings);
  await createFirstProfile(app, 'Emma', null);
  await app.capture('home-level');
  await app.press(tabs.Favorites);
  await app.capture('favorites-empty');
  await app.press(tabs.Progress);
  await app.capture('progress-empty');
});
