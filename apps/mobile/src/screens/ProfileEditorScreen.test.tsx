import { screen } from '@testing-library/react-native';
import { createAttemptResult } from '../../dev/testing/headlessApp';
import { enterText, launchApp, loadStoredStore, pressControl, renderApp } from '../../dev/testing/renderApp';
import { completeAttempt, startAttempt } from '../features/history/attemptThunks';
import { selectCompletedCount } from '../features/history/historySelectors';
import { selectActiveProfile, selectProfiles } from '../features/profiles/profilesSlice';
import { createProfile } from '../features/profiles/profileThunks';

function addAttempt(dispatch, code, score = 90) {
  const attemptId = dispatch(startAttempt({ code, kind: 'practice', grid: 'mi' }));
  const misses = [{ strokeIndex: 2, reason: 'order' }];
  return dispatch(completeAttempt(attemptId, createAttemptResult({ score, misses })));
}

async function openEditor(name) {
  await pressControl('Settings');
  await pressControl(`Edit profile: ${name}`);
}

describe('ProfileEditorScreen', () => {
  it('acceptance check 11: deleting a profile removes its progress and leaves the others unchanged', async () => {
    let deletedId;
    const services = await renderApp({
      async prepare(dispatch) {
        await addAttempt(dispatch, '火', 84);
        deletedId = dispatch(createProfile({ name: 'Mei', system: '6-3', grade: 1 }));
        await addAttempt(dispatch, '水', 67);
      },
    });
    const listProfileEntries = () =>
      [...services.keyValueStorage.values].filter(([key]) => !key.startsWith('inkgrid/device/'));
    const entries = listProfileEntries();
    const otherEntries = entries.filter(([key]) => !key.includes(deletedId));
    expect(otherEntries.length).toBeLessThan(entries.length);
    await pressControl('Progress');
    expect(screen.getByText('67')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^水/)).toBeOnTheScreen();

    await pressControl('Home');
    await openEditor('Mei');
    await pressControl('Delete profile');
    await pressControl('Delete');
    expect(screen.getByLabelText('Lin')).toBeChecked();
    expect(screen.queryByLabelText('Mei')).toBeNull();
    await pressControl('Back');
    await pressControl('Progress');

    expect(screen.getByText('84')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^火/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^水/)).toBeNull();
    expect(listProfileEntries()).toEqual(otherEntries);
  });

  it('keeps the profile when the deletion is cancelled', async () => {
    const services = await renderApp();
    await openEditor('Lin');
    await pressControl('Delete profile');
    expect(screen.getByText('Delete “Lin”?')).toBeOnTheScreen();
    await pressControl('Cancel');

    expect(selectProfiles((await loadStoredStore(services)).getState())).toHaveLength(1);
  });

  it('leads to First run when the last profile is deleted, even with unsaved edits', async () => {
    const services = await renderApp();
    await openEditor('Lin');
    await enterText('Name', 'Lin Yu');
    await pressControl('Delete profile');
    await pressControl('Delete');
    expect(screen.getByText('Welcome to Inkgrid')).toBeOnTheScreen();

    await launchApp(services);
    expect(screen.getByText('Welcome to Inkgrid')).toBeOnTheScreen();
  });

  it('shows a new name in Settings and on Home', async () => {
    await renderApp();
    await openEditor('Lin');
    await enterText('Name', ' 林小雨 ');
    await pressControl('Save');
    expect(screen.getByText('Settings for 林小雨')).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByText('Evening, 林小雨')).toBeOnTheScreen();
    expect(screen.getByText('雨', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('asks a grade 6 profile for a grade on switching to 5-4, and keeps its history', async () => {
    const services = await renderApp({
      profile: { name: 'Lin', system: '6-3', grade: 6 },
      prepare: (dispatch) => addAttempt(dispatch, '火'),
    });
    await pressControl('Settings');
    await pressControl(/^School and grade/);
    await pressControl('5-4');
    await pressControl('Save');
    expect(screen.getByText('The 5-4 system has no grade 6. Choose another grade.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Grade 6')).toBeNull();

    await pressControl('Grade 5');
    await pressControl('Save');
    const state = (await loadStoredStore(services)).getState();
    expect(selectActiveProfile(state)).toMatchObject({ system: '5-4', grade: 5 });
    expect(selectCompletedCount(state)).toBe(1);
  });

  it('asks before discarding a typed name', async () => {
    await renderApp();
    await openEditor('Lin');
    await enterText('Name', 'Lin Yu');
    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('Settings for Lin')).toBeOnTheScreen();
  });

  it('adds a profile from the avatar on Home, and switches back', async () => {
    await renderApp({ prepare: (dispatch) => addAttempt(dispatch, '火') });
    await pressControl('Lin, switch profile');
    await pressControl('Add profile');
    await enterText('Name', 'Mei');
    await pressControl('Add');
    expect(screen.getByText('0 attempts today')).toBeOnTheScreen();

    await pressControl('Mei, switch profile');
    await pressControl('Lin');
    expect(screen.getByText('Evening, Lin')).toBeOnTheScreen();
    expect(screen.getByText('1 attempt today')).toBeOnTheScreen();
  });
});
