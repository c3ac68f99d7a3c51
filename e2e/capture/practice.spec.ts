import { commonStrings } from '../../apps/mobile/src/locales/common';
import { feedbackStrings } from '../../apps/mobile/src/locales/feedback';
import { practiceStrings } from '../../apps/mobile/src/locales/practice';
import { openCharacter } from '../support/navigation';
import { test } from '../support/test';

/** Ink as a learner makes it: a little small, to the right, and unsteady. */
function distortStroke(median) {
  return median.map(([x, y]) => [x * 0.88 + 115 + 8 * Math.sin(y / 60), y * 0.9 + 50 + 8 * Math.sin(x / 60)]);
}

test('practice', async ({ app }) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(practiceStrings);
  const medians = await app.loadMedians('孩');
  await app.open('sample');
  await openCharacter(app, '孩');
  await app.press(common.practise);
  await app.capture('practice-follow');

  await app.drawStroke(distortStroke(medians[0]));
  await app.press(common.modes.stroke);
  await app.press(common.grids.mi);
  await app.capture('practice-stroke-tian');

  await app.press(common.grids.tian);
  await app.press(common.modes.trace);
  await app.beginStroke(distortStroke(medians[1]));
  await app.capture('practice-ink');
  await app.endStroke();
  await app.drawStroke(distortStroke(medians[2]));
  await app.drawStroke(medians[4]);
  await app.capture('practice-rejected', 200);

  await app.drawStroke([...medians[3]].reverse());
  await app.drawStroke([...medians[3]].reverse());
  await app.capture('practice-hint', 1200);

  await app.press(strings.demonstrate);
  await app.capture('practice-demonstration', 1200);
  for (const median of medians.slice(3)) await app.drawStroke(distortStroke(median));
  await app.getControl(strings.retry).waitFor();
  await app.capture('practice-result');
});

test('practice without the model', async ({ app }) => {
  const [median] = await app.loadMedians('一');
  await app.open('sample');
  await openCharacter(app, '一');
  await app.press(app.getStrings(commonStrings).practise);
  await app.press(app.getStrings(practiceStrings).model);
  await app.capture('practice-hidden');

  for (let missCount = 0; missCount < 3; missCount++)
    await app.drawStroke(median.map(([x, y]) => [x, y + 165]));
  await app.getText(app.getStrings(feedbackStrings).lenientOfferTitle).waitFor();
  await app.capture('practice-lenient-offer');
});
