import { openBuiltLibrary } from '@inkgrid/data-pipeline';
import { selectDueFavorites } from '../src/features/favorites/favoritesSlice';
import { selectMostMissedCharacters, selectTodayCount } from '../src/features/history/historySelectors';
import { selectActiveProfile } from '../src/features/profiles/profilesSlice';
import { selectPastTests } from '../src/features/tests/testsSlice';
import { addSampleProfiles } from './sampleProfiles';
import { launchApp } from './testing/headlessApp';

it('gives the active sample profile something to show on Home and Progress', async () => {
  const app = await launchApp();

  await addSampleProfiles(app.dispatch, app.clock, openBuiltLibrary());

  expect(app.select(selectActiveProfile).name).toBe('小明');
  expect(app.select(selectTodayCount, app.getToday())).toBe(11);
  expect(app.select(selectDueFavorites, app.getToday()).length).toBeGreaterThan(3);
  expect(app.select(selectMostMissedCharacters)).toHaveLength(10);
  expect(app.select(selectPastTests)).toMatchObject([{ correct: 3 }]);
});
