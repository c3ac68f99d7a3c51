import { DAY_MS } from '@inkgrid/core';
import fc from 'fast-check';
import { toggleFavorite } from '../../src/features/favorites/favoriteThunks';
import { abandonAttempt, startAttempt } from '../../src/features/history/attemptThunks';
import { selectActiveProfile, selectProfiles } from '../../src/features/profiles/profilesSlice';
import {
  deleteProfile,
  resetHistory,
  switchProfile,
  updateProfile,
} from '../../src/features/profiles/profileThunks';
import { updateSettings } from '../../src/features/settings/settingsSlice';
import { saveSheet } from '../../src/features/sheets/sheetsSlice';
import { findNextItemIndex, selectRunningTest } from '../../src/features/tests/testsSlice';
import { startTest } from '../../src/features/tests/testThunks';
import { saveWordList } from '../../src/features/wordLists/wordListsSlice';
import {
  addProfile,
  answerTestItem,
  SHEET_FIELDS,
  TEST_ITEMS,
  WORD_LIST_FIELDS,
  writeCharacter,
} from './headlessApp';

function advanceTest(app, { score }) {
  const test = app.select(selectRunningTest);
  if (test) return answerTestItem(app, test.id, findNextItemIndex(test), score);
  return app.dispatch(startTest({ type: 'level', levelId: 'hsk1' }, TEST_ITEMS));
}

function leaveAttemptInProgress(app, { code }) {
  return app.dispatch(startAttempt({ code, kind: 'dictation', grid: 'tian' }));
}

function getProfileId(app, { score }) {
  const profiles = app.select(selectProfiles);
  return profiles[score % profiles.length].id;
}

/** Each action with its relative frequency. */
const ACTIONS = {
  practise: [
    8,
    (app, { code, score, misses }) => writeCharacter(app, code, { score, misses, mode: 'trace' }),
  ],
  dictate: [
    14,
    (app, { code, score, misses }) => writeCharacter(app, code, { score, misses, kind: 'dictation' }),
  ],
  advanceTest: [8, advanceTest],
  leaveAttemptInProgress: [1, leaveAttemptInProgress],
  abandon: [2, (app, action) => app.dispatch(abandonAttempt(leaveAttemptInProgress(app, action)))],
  toggleFavorite: [3, (app, { code }) => app.dispatch(toggleFavorite({ code }))],
  updateSettings: [1, (app, { score }) => app.dispatch(updateSettings({ leftHanded: score % 2 === 0 }))],
  saveSheet: [1, (app, { text }) => app.dispatch(saveSheet({ ...SHEET_FIELDS, title: text }))],
  saveWordList: [1, (app, { text }) => app.dispatch(saveWordList({ ...WORD_LIST_FIELDS, title: text }))],
  waitOneDay: [2, (app) => app.clock.advance(DAY_MS)],
  addProfile: [1, (app) => addProfile(app)],
  renameProfile: [
    1,
    (app, action) => app.dispatch(updateProfile(getProfileId(app, action), { name: `A${action.text}` })),
  ],
  switchProfile: [1, (app, action) => app.dispatch(switchProfile(getProfileId(app, action)))],
  deleteProfile: [1, (app, action) => app.dispatch(deleteProfile(getProfileId(app, action)))],
  resetHistory: [1, (app) => app.dispatch(resetHistory())],
};

export const userActionArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(ACTIONS).map(([type, [weight]]) => ({ weight, arbitrary: fc.constant(type) })),
  ),
  code: fc.constantFrom(...'一二三火水山石田土日月木人口手足𠮷'),
  score: fc.nat(100),
  misses: fc.uniqueArray(
    fc.record({ strokeIndex: fc.nat(3), reason: fc.constantFrom('start', 'path', 'end', 'order') }),
    { selector: (miss) => miss.strokeIndex, maxLength: 3 },
  ),
  text: fc.string({ unit: 'binary', maxLength: 8 }),
});

/** Without a profile, every action is the first run's. */
export async function performAction(app, action) {
  app.clock.advance(1000);
  const [, perform] = ACTIONS[app.select(selectActiveProfile) ? action.type : 'addProfile'];
  await perform(app, action);
}
