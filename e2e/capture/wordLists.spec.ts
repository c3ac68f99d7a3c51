import { findRareCode } from '../../apps/mobile/dev/testing/findCharacter';
import { commonStrings } from '../../apps/mobile/src/locales/common';
import { wordListStrings } from '../../apps/mobile/src/locales/wordLists';
import { openTests } from '../support/dictation';
import { test } from '../support/test';

const MESSAGE = `各位家长，晚上好！今晚听写：
1.看见 2.哪里，那边、头顶；眼睛
3.长（zhǎng）大 雪白 一心一意 哪儿 🌹
生字：两哪宽顶眼睛肚皮孩跳
请大家督促孩子认真完成后签字，谢谢[抱拳]`;

test('own lists', async ({ app }) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(wordListStrings);
  await app.open('sample');
  await openTests(app);
  await app.press(new RegExp(`^${strings.allLists}`));
  await app.press(strings.create);
  await app.capture('word-list-paste-empty');

  await app.press(strings.findWords);
  await app.capture('word-list-paste-error');
  await app.enterText(strings.messageLabel, MESSAGE);
  await app.capture('word-list-paste');
  await app.press(strings.findWords);
  await app.getControl(common.save).waitFor();
  await app.capture('word-list-confirm');
  await app.getText(strings.leftOutTitle).scrollIntoViewIfNeeded();
  await app.capture('word-list-long-phrases');

  await app.press(new RegExp(`, ${strings.splitPhrase(10)}$`));
  await app.press(strings.addWords);
  await app.enterText(strings.messageLabel, await findRareCode(({ glyph }) => !glyph));
  await app.press(strings.findWords);
  await app.getControl(common.save).waitFor();
  await app.capture('word-list-no-stroke-data');

  await app.press(common.save);
  await app.capture('word-list');
  await app.press(common.back);
  await app.capture('word-lists');

  for (let listCount = 2; listCount > 0; listCount--) {
    await app.press(/, 看见、/);
    await app.press(strings.deleteList);
    await app.capture('word-list-delete');
    await app.press(common.delete);
  }
  await app.capture('word-lists-empty');
});
