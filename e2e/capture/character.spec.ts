import { characterStrings } from '../../apps/mobile/src/locales/character';
import { commonStrings } from '../../apps/mobile/src/locales/common';
import { searchStrings } from '../../apps/mobile/src/locales/search';
import { findRareCode } from '../../apps/mobile/dev/testing/findCharacter';
import { definitionStrings } from '../../apps/mobile/src/locales/definitions';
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
  await app.page.getByTestId('zoomable-glyph').evaluate((glyph) => glyph.scrollIntoView({ block: 'end' }));
  await app.capture('character', 1200);
  for (let step = 0; step < 3; step++) await app.press(strings.zoomIn);
  await app.capture('character-zoomed');

  await openAnotherCharacter(app, '都');
  await app.capture('character-polyphone', 2500);
  await app.getText(strings.structure).evaluate((heading) => heading.scrollIntoView());
  await app.capture('character-structure');

  await openAnotherCharacter(app, '箓');
  await app.capture('character-composed', 1500);
  await openAnotherCharacter(app, await findRareCode(({ glyph }) => glyph === null));
  await app.capture('character-without-strokes');

  await app.page.route(/characters_/, (route) => route.fulfill({ body: '{' }));
  await openAnotherCharacter(app, '鼎');
  await app.getControl(app.getStrings(commonStrings).retry).waitFor();
  await app.capture('character-load-error');
});

test('more meanings', async ({ app }) => {
  const strings = app.getStrings(definitionStrings);
  for (const [outcome, text] of Object.entries({
    timeout: strings.loading,
    httpError: strings.failed,
    ok: strings.title,
  })) {
    await app.open(`sample&definition=${outcome}`);
    await openCharacter(app, '人');
    await app.getText(text).evaluate((line) => line.scrollIntoView({ block: 'center' }));
    await app.capture(`character-definition-${outcome}`);
  }
});
