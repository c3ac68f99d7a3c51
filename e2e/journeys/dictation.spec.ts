import { openBuiltLibrary } from '@inkgrid/data-pipeline';
import { commonStrings } from '../../apps/mobile/src/locales/common';
import { dictationStrings } from '../../apps/mobile/src/locales/dictation';
import { homeStrings } from '../../apps/mobile/src/locales/home';
import { practiceStrings } from '../../apps/mobile/src/locales/practice';
import { profileStrings } from '../../apps/mobile/src/locales/profiles';
import { textbookStrings } from '../../apps/mobile/src/locales/textbook';
import { skipCharacter, waitForQuestion } from '../support/dictation';
import { openCharacter } from '../support/navigation';
import { expect, test } from '../support/test';

const FORGOTTEN_CODE = '宽';
const MISWRITTEN_CODE = '条';

test("a lesson's dictation runs from Home to its result, and its failures are due for review", async ({
  app,
}) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(dictationStrings);
  const profile = app.getStrings(profileStrings);
  const { lessons } = await openBuiltLibrary().loadVolume({ system: '6-3', grade: 2, term: 1 });
  await app.open();
  await app.enterText(profile.nameLabel, '小雨');
  await app.press(app.getStrings(textbookStrings).grade(2));
  await app.press(profile.start);

  await app.press(common.dictation);
  for (const { code, reading } of lessons[0].writing) {
    await waitForQuestion(app, reading);
    await expect(app.getControl(new RegExp(strings.slotLabels.target))).not.toHaveAccessibleName(
      new RegExp(code),
    );
    if (code === FORGOTTEN_CODE) await skipCharacter(app);
    else await app.writeCharacter(code, { missedStrokeCount: code === MISWRITTEN_CODE ? 5 : 0 });
  }

  await expect(app.getText('6/8')).toBeVisible();
  await expect(app.getControl(`宽, kuān, ${strings.notKnown}`)).toBeVisible();
  await expect(app.page.getByTestId(`ink-${MISWRITTEN_CODE}`)).toBeVisible();
  await expect(app.page.getByText(strings.inFavorites)).toHaveCount(2);
  await app.press(common.close);
  await expect(app.getText(app.getStrings(homeStrings).dueCount(2))).toBeVisible();
});

test('a double tap on See result does not reach Done', async ({ app }) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(dictationStrings);
  await app.open('sample');
  await openCharacter(app, '人');
  await app.press(common.dictation);
  await app.press(strings.giveUp);

  await app.doubleTap(strings.seeResult);

  await expect(app.getControl(app.getStrings(practiceStrings).retry)).toBeVisible();
});

test('hiding the model in Practice does not move the grid', async ({ app }) => {
  await app.open('sample');
  await openCharacter(app, '孩');
  await app.press(app.getStrings(commonStrings).practise);
  const grid = app.page.getByTestId('ink-surface');
  const expectedBox = await grid.boundingBox();

  await app.press(app.getStrings(practiceStrings).model);
  await waitForQuestion(app, 'hái');

  expect(await grid.boundingBox()).toEqual(expectedBox);
});
