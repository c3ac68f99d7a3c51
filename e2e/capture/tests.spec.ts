import { commonStrings } from '../../apps/mobile/src/locales/common';
import { dictationStrings } from '../../apps/mobile/src/locales/dictation';
import { testStrings } from '../../apps/mobile/src/locales/tests';
import { openTests, pasteMessage, waitForQuestion } from '../support/dictation';
import { test } from '../support/test';

const CODES = { rén: '人', bā: '八', shí: '十', èr: '二', dà: '大' };
const FAILED_CODES = ['人', '大'];

test('tests', async ({ app }) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(testStrings);
  await app.open('sample');
  await openTests(app);
  await app.capture('tests-lesson');
  await app.press(strings.sourceTypes.level);
  await app.capture('tests-level');

  await pasteMessage(app, '火山');
  await app.press(common.save);
  await app.getControl(common.dictation).waitFor();
  await app.press(common.back);
  await app.press(strings.sourceTypes.wordList);
  await app.capture('tests-too-few');

  await pasteMessage(app, Object.values(CODES).join(' '));
  await app.press(common.save);
  await app.getControl(common.dictation).waitFor();
  await app.press(common.back);
  await app.press(strings.start);
  const remainingSyllables = new Set(Object.keys(CODES));
  while (remainingSyllables.size > 0) {
    const syllable = await waitForQuestion(app, [...remainingSyllables].join('|'));
    if (remainingSyllables.size === 3) {
      await app.capture('test-running');
      await app.press(common.close);
      await app.capture('tests-resume');
      await app.press(strings.start);
      await app.capture('tests-replace');
      await app.press(common.cancel);
      await app.press(common.back);
      await app.capture('home-resume');
      await app.press(strings.resume);
      await waitForQuestion(app, syllable);
    }
    const code = CODES[syllable];
    await app.writeCharacter(code, { missedStrokeCount: FAILED_CODES.includes(code) ? 2 : 0 });
    remainingSyllables.delete(syllable);
  }
  await app.getControl(app.getStrings(dictationStrings).practiseFailures).waitFor();
  await app.capture('test-result');
});
