import {
  addProfile,
  addRowToEveryTable,
  createAttemptResult,
  launchApp,
  launchAppWithProfile,
  writeCharacter,
} from '../../../dev/testing/headlessApp';
import { readProfileData } from '../../../dev/testing/userData';
import { completeAttempt, startAttempt } from '../history/attemptThunks';
import { selectCompletedCount } from '../history/historySelectors';
import { selectLanguage, setLanguage } from '../settings/preferencesSlice';
import { selectSettings, updateSettings } from '../settings/settingsSlice';
import { validateProfileName } from './profileSchema';
import { selectActiveProfile, selectCurrentLesson } from './profilesSlice';
import { deleteProfile, resetHistory, setCurrentLesson, switchProfile, updateProfile } from './profileThunks';

function findEntriesMentioning(storage, text) {
  return [...storage.values].filter(([key, value]) => (key + value).includes(text));
}

describe('validateProfileName', () => {
  it.each([
    ['', 'empty'],
    [' \u3000\n', 'empty'],
    ['\u200B', 'empty'],
    ['名'.repeat(21), 'tooLong'],
    [`a${'\u0301'.repeat(600)}`, 'tooLong'],
    ['𠮷'.repeat(20), null],
    ['👨‍👩‍👧'.repeat(20), null],
    [` ${'a'.repeat(20)} `, null],
  ])('judges case %# as expected', (name, expectedError) => {
    expect(validateProfileName(name)).toBe(expectedError);
  });
});

describe('profiles', () => {
  it('stores the name trimmed', async () => {
    const app = await launchApp();

    addProfile(app, { name: '\u3000小明 ' });

    expect((await app.restart()).select(selectActiveProfile).name).toBe('小明');
  });

  it("starts at lesson 1 of the grade's first term", async () => {
    const app = await launchAppWithProfile();

    expect(app.select(selectCurrentLesson)).toEqual({ system: '6-3', grade: 2, term: 1, order: 1 });
  });

  it('has no current lesson without a grade', async () => {
    const app = await launchApp();

    addProfile(app, { grade: null });

    expect(app.select(selectCurrentLesson)).toBeNull();
  });

  it('keeps the chosen lesson through a rename and a restart', async () => {
    const app = await launchAppWithProfile();
    const lessonId = { system: '6-3', grade: 2, term: 2, order: 7 };

    app.dispatch(setCurrentLesson(lessonId));
    app.dispatch(updateProfile(app.select(selectActiveProfile).id, { name: '明明' }));

    expect((await app.restart()).select(selectCurrentLesson)).toEqual(lessonId);
  });

  it('refuses to move a grade 6 profile to 5-4 without a new grade', async () => {
    const app = await launchApp();
    const profileId = addProfile(app, { grade: 6 });

    expect(() => app.dispatch(updateProfile(profileId, { system: '5-4' }))).toThrow('grade is out of range');
  });

  it('keeps the history when a grade 6 profile moves to 5-4', async () => {
    const app = await launchApp();
    const profileId = addProfile(app, { grade: 6 });
    app.dispatch(setCurrentLesson({ system: '6-3', grade: 6, term: 2, order: 3 }));
    await addRowToEveryTable(app);
    const expectedData = await readProfileData(app);

    app.dispatch(updateProfile(profileId, { system: '5-4', grade: 5 }));

    expect(app.select(selectCurrentLesson)).toEqual({ system: '5-4', grade: 5, term: 1, order: 1 });
    expect(await readProfileData(await app.restart())).toEqual(expectedData);
  });

  it('keeps settings for each profile, and the language for the device', async () => {
    const app = await launchAppWithProfile();
    app.dispatch(updateSettings({ grid: 'tian' }));
    app.dispatch(setLanguage('en'));

    addProfile(app);

    const restartedApp = await app.restart();
    expect([restartedApp.select(selectSettings).grid, restartedApp.select(selectLanguage)]).toEqual([
      'mi',
      'en',
    ]);
  });

  it('saves an attempt to the profile that started it', async () => {
    const app = await launchApp();
    const [firstId, secondId] = [addProfile(app), addProfile(app)];
    const attemptId = app.dispatch(startAttempt({ code: '火', kind: 'practice', grid: 'mi' }));

    await app.dispatch(switchProfile(firstId));
    await app.dispatch(completeAttempt(attemptId, createAttemptResult()));
    await app.dispatch(switchProfile(secondId));

    expect(app.select(selectCompletedCount)).toBe(1);
  });
});

describe('deleting a profile', () => {
  it('acceptance check 11: removes its every key and row, and leaves other profiles unchanged', async () => {
    const app = await launchAppWithProfile();
    await addRowToEveryTable(app);
    const expectedData = await readProfileData(app);
    const deletedId = addProfile(app, { name: '小红' });
    await addRowToEveryTable(app);

    await app.dispatch(deleteProfile(deletedId));
    await app.flush();

    expect(findEntriesMentioning(app.storage, deletedId)).toEqual([]);
    expect(await readProfileData(app)).toEqual(expectedData);
  });

  it('leaves no active profile after the last one', async () => {
    const app = await launchAppWithProfile();

    await app.dispatch(deleteProfile(app.select(selectActiveProfile).id));

    expect((await app.restart()).select(selectActiveProfile)).toBeNull();
  });

  it('finishes at the next launch when a removal fails', async () => {
    const app = await launchAppWithProfile();
    await writeCharacter(app, '火');
    const profileId = app.select(selectActiveProfile).id;
    jest.spyOn(app.storage, 'removeItem').mockRejectedValueOnce(new Error('disk I/O error'));

    await app.dispatch(deleteProfile(profileId));

    expect(findEntriesMentioning((await app.restart()).storage, profileId)).toEqual([]);
  });
});

describe('resetting the history', () => {
  it('removes attempts, totals and tests, and keeps everything else', async () => {
    const app = await launchAppWithProfile();
    const { dailyCounts } = await readProfileData(app);
    await addRowToEveryTable(app);
    const previousData = await readProfileData(app);

    await app.dispatch(resetHistory());

    expect(await readProfileData(await app.restart())).toEqual({
      ...previousData,
      attempts: [],
      pastTests: [],
      characters: {},
      completedCount: 0,
      averageScore: null,
      dailyCounts,
    });
  });
});
