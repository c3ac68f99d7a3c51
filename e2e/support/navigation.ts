import { homeStrings } from '../../apps/mobile/src/locales/home';
import { searchStrings } from '../../apps/mobile/src/locales/search';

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
