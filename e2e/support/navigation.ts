import { homeStrings } from '../../apps/mobile/src/locales/home';
import { profileStrings } from '../../apps/mobile/src/locales/profiles';
import { searchStrings } from '../../apps/mobile/src/locales/search';
import { textbookStrings } from '../../apps/mobile/src/locales/textbook';

/** Goes from Home to the results for `query`. */
export async function searchFromHome(app, query) {
  await app.press(app.getStrings(homeStrings).search);
  await app.page.getByRole('searchbox', { name: app.getStrings(searchStrings).title }).fill(query);
}

/** Goes from Home to the Character screen. */
export async function openCharacter(app, code) {
  await searchFromHome(app, code);
  await app.press(new RegExp(`^${code},`));
}

/** Completes First run on a fresh install. A null `grade` is skipped. */
export async function createFirstProfile(app, name, grade) {
  const strings = app.getStrings(profileStrings);
  await app.open();
  await app.enterText(strings.nameLabel, name);
  if (grade !== null) await app.press(app.getStrings(textbookStrings).grade(grade));
  await app.press(strings.start);
}
