import { findRareCode } from '../../apps/mobile/dev/testing/findCharacter';
import { commonStrings } from '../../apps/mobile/src/locales/common';
import { dictationStrings } from '../../apps/mobile/src/locales/dictation';
import { practiceStrings } from '../../apps/mobile/src/locales/practice';
import { openTests, pasteMessage, skipCharacter, waitForQuestion } from '../support/dictation';
import { openCharacter } from '../support/navigation';
import { test } from '../support/test';

test('dictation of a lesson', async ({ app }) => {
  const strings = app.getStrings(dictationStrings);
  const medians = await app.loadMedians('条');
  await app.open('sample');
  await app.press(app.getStrings(commonStrings).dictation);
  await app.press(strings.giveUp);
  await app.capture('dictation-demonstration', 2000);

  await app.press(strings.next);
  await waitForQuestion(app, 'tiáo');
  for (const median of medians.slice(0, 3)) await app.drawStroke(median);
  await app.capture('dictation-item');
  await app.drawStroke(medians[5]);
  await app.capture('dictation-rejected', 0);

  await app.press(app.getStrings(commonStrings).close);
  await app.capture('dictation-finish-dialog');
  await app.press(strings.finish);
  await app.capture('dictation-partial-result');
});

test('dictation of words', async ({ app }) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(dictationStrings);
  await app.open('sample');
  await openTests(app);
  await pasteMessage(app, `一心一意(yī xīn yī yì) 它们 ${await findRareCode(({ glyph }) => !glyph)}`);
  await app.press(common.save);
  await app.press(common.dictation);
  await waitForQuestion(app, 'yī');
  await app.capture('dictation-word-start');

  await app.writeCharacter('一');
  await app.capture('dictation-word-shrinking', 700);
  await waitForQuestion(app, 'xīn');
  await app.writeCharacter('心', { missedStrokeCount: 3 });
  await waitForQuestion(app, 'yī');
  await app.capture('dictation-word');

  await app.writeCharacter('一');
  await waitForQuestion(app, 'yì');
  await skipCharacter(app);
  await waitForQuestion(app, 'tā');
  await app.capture('dictation-meaning-cue');

  await app.writeCharacter('它');
  await waitForQuestion(app, 'men');
  await skipCharacter(app);
  await app.getControl(strings.skip).waitFor();
  await app.capture('dictation-no-stroke-data');

  await app.press(strings.skip);
  await app.capture('dictation-result');
});

test('dictation of one character', async ({ app }) => {
  await app.open('sample');
  await openCharacter(app, '人');
  await app.press(app.getStrings(commonStrings).dictation);
  await waitForQuestion(app, 'rén');
  await app.writeCharacter('人');
  await app.getControl(app.getStrings(practiceStrings).retry).waitFor();
  await app.capture('dictation-single-result');
});
