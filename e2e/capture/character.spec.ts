import { characterStrings } from '../../apps/mobile/src/locales/character';
import { commonStrings } from '../../apps/mobile/src/locales/common';
import { searchStrings } from '../../apps/mobile/src/locales/search';
import { openCharacter } from '../support/navigation';
import { test } from '../support/test';

async function openAnotherCharacter(app, code) {
  await app.press(app.getStrings(commonStrings).back);
  await app.enterText(app.getStrings(searchStrings).title, code);
  await app.press(new RegExp(`^${code},`));
}

test('character', async ({ app }) => {
  const strings = app.getStrings(characterStrings);
  await app.open('sample');
  await openCharacter(app, '火');
  await app.press(strings.strokeLabel(3, strings.strokeName('撇')));
  await app.capture('character', 1200);
  for (let step = 0; step < 3; step++) await app.press(strings.zoomIn);
  await app.capture('character-zoomed');

  await openAnotherCharacter(app, '都');
  await app.capture('character-polyphone', 2500);
  await app.getText(strings.structure).evaluate((heading) => heading.scrollIntoView());
  await app.capture('character-structure');
});
