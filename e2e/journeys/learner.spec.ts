import { createFirstProfile, searchFromHome } from '../support/navigation';
import { expect, test } from '../support/test';

test.use({ locale: 'en-GB' });

test('an English-speaking learner starts HSK 1, then looks up a word in English', async ({ app }) => {
  await createFirstProfile(app, 'Emma', null);
  await expect(app.getText('0 of 174 written well')).toBeVisible();

  await app.press('Start');
  await app.writeCharacter('一');
  await app.press('Next');
  await expect(app.getText('2 / 174')).toBeVisible();
  await app.press('Close');
  await expect(app.getText('1 of 174 written well')).toBeVisible();

  await searchFromHome(app, 'water');
  await app.press(/^水,/);
  await expect(app.getControl('Stroke 1, vertical hook')).toBeVisible();
  await expect(app.getText('Offline – showing built-in meaning')).toBeVisible();
});
