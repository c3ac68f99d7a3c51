import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  launchApp,
  loadStoredStore,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { selectProfiles } from '../features/profiles/profilesSlice';

async function loadProfiles(services) {
  return selectProfiles((await loadStoredStore(services)).getState());
}

async function submitName(name) {
  await enterText('Name', name);
  await pressControl('Start writing');
}

describe('FirstRunScreen', () => {
  it('acceptance check 1: system 6-3 and grade 2 lead to lesson 1 on Home, with no favourites', async () => {
    await renderApp({ profile: null });
    await pressControl('6-3');
    await pressControl('Grade 2');
    await submitName('Lin');

    expect(screen.getByText('Grade 2, term 1 · Lesson 1')).toBeOnTheScreen();
    expect(screen.getByText('小蝌蚪找妈妈')).toBeOnTheScreen();
    await pressControl('Favourites');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Find a character')).toBeOnTheScreen();
  });

  it('shows a level list to a learner who skips the grade, also after a relaunch', async () => {
    const services = await renderApp({ profile: null });
    await submitName('Emma');
    await launchApp(services);

    expect(screen.getByText('Evening, Emma')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change level')).toBeOnTheScreen();
  });

  it('rejects a blank name and a name of 21 characters, with a message for each', async () => {
    const services = await renderApp({ profile: null });

    await submitName(' \u3000 ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    await submitName('雨'.repeat(21));
    expect(screen.getByText('A name can have up to 20 characters.')).toBeOnTheScreen();
    expect(await loadProfiles(services)).toEqual([]);
  });

  it('trims the name and accepts 20 characters outside the basic plane', async () => {
    const services = await renderApp({ profile: null });
    await submitName(`  ${'𠮷'.repeat(20)}\u3000`);

    expect(await loadProfiles(services)).toMatchObject([
      { name: '𠮷'.repeat(20), system: '6-3', grade: null },
    ]);
  });

  it('creates one profile on a double tap', async () => {
    const services = await renderApp({ profile: null });
    await enterText('Name', 'Lin');
    const button = screen.getByLabelText('Start writing');
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(await loadProfiles(services)).toHaveLength(1);
  });
});
