import { dictationStrings } from '../../apps/mobile/src/locales/dictation';
import { homeStrings } from '../../apps/mobile/src/locales/home';
import { wordListStrings } from '../../apps/mobile/src/locales/wordLists';

/** Resolves to the syllable that is asked for, once it matches the regular expression source `syllablePattern`. */
export async function waitForQuestion(app, syllablePattern) {
  const pattern = new RegExp(
    `(?:^|, )(${syllablePattern}) ${app.getStrings(dictationStrings).slotLabels.target}`,
  );
  const label = await app.getControl(pattern).getAttribute('aria-label');
  await app.page.getByTestId('ink-surface').waitFor();
  return pattern.exec(label)[1];
}

/** Gives up the current character, and leaves its demonstration. */
export async function skipCharacter(app) {
  const strings = app.getStrings(dictationStrings);
  await app.press(strings.giveUp);
  await app.press(new RegExp(`^(${strings.next}|${strings.seeResult})$`));
}

export async function openTests(app) {
  await app.press(app.getStrings(homeStrings).shortcuts.TestSetup);
}

/** Goes from Tests to the editor's confirmation of the words in `message`. */
export async function pasteMessage(app, message) {
  const strings = app.getStrings(wordListStrings);
  await app.press(`${strings.create}, ${strings.createHint}`);
  await app.enterText(strings.messageLabel, message);
  await app.press(strings.findWords);
}
