import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { beginStroke, loadMedians, sendTouches } from '../dev/testing/drawing';
import {
  advanceTime,
  enterText,
  launchApp,
  loadStoredStore,
  openCharacter,
  pressControl,
  renderApp,
} from '../dev/testing/renderApp';
import { addFavorite } from './features/favorites/favoriteThunks';
import { selectCompletedCount } from './features/history/historySelectors';
import { selectProfiles } from './features/profiles/profilesSlice';
import { selectSettings, updateSettings } from './features/settings/settingsSlice';
import { READ_TIMEOUT_MS } from './store/guardedStorage';

const UNREADABLE_TITLE = 'Some data could not be read';
const FAILED_WRITE_TITLE = 'Your latest work is not saved';

/** Relaunches with `fault` on every key of the table. */
async function relaunchWithReadFault(services, tableName, fault = 'reject') {
  const { values, readFaults } = services.keyValueStorage;
  for (const key of values.keys()) if (key.includes(`/${tableName}/`)) readFaults.set(key, fault);
  await launchApp(services);
}

/** Returns the function that frees the space again. */
function fillStorage({ keyValueStorage }) {
  const { capacityBytes } = keyValueStorage;
  keyValueStorage.capacityBytes = 0;
  return () => (keyValueStorage.capacityBytes = capacityBytes);
}

async function loadStoredState(services) {
  return (await loadStoredStore(services)).getState();
}

describe('unreadable storage', () => {
  it('stops reporting a corrupt value once its loss is confirmed in Settings', async () => {
    const services = await renderApp({ prepare: (dispatch) => dispatch(addFavorite({ code: '火' })) });
    const key = [...services.keyValueStorage.values.keys()].find((name) => name.includes('/favorites/'));
    await services.keyValueStorage.setItem(key, '{');
    await launchApp(services);
    await pressControl('Settings');

    await pressControl('Give up damaged data');
    expect(screen.getByText(/^The damaged part of your favourites /)).toBeOnTheScreen();
    await pressControl('Give up');

    expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();
  });

  it('names the unreadable part, and shows its data after a successful retry', async () => {
    const services = await renderApp({ prepare: (dispatch) => dispatch(addFavorite({ code: '火' })) });
    await relaunchWithReadFault(services, 'favorites');
    expect(screen.getByText(/^Missing for now: favourites\./)).toBeOnTheScreen();
    await pressControl('Retry');
    expect(screen.getByText('That did not work.')).toBeOnTheScreen();

    services.keyValueStorage.readFaults.clear();
    await pressControl('Retry');
    await pressControl('Favourites');
    expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();
    expect(screen.getByLabelText(/^火/)).toBeOnTheScreen();
  });

  it('starts with defaults after a read timeout, and keeps a dismissed warning in Settings', async () => {
    const services = await renderApp({ prepare: (dispatch) => dispatch(updateSettings({ grid: 'tian' })) });
    await relaunchWithReadFault(services, 'settings', 'hang');
    await advanceTime(READ_TIMEOUT_MS);
    await pressControl('Later');
    expect(screen.queryByText(UNREADABLE_TITLE)).toBeNull();

    await pressControl('Settings');
    expect(screen.getByLabelText('Default grid, Mi grid')).toBeOnTheScreen();
    services.keyValueStorage.readFaults.clear();
    await pressControl('Retry');
    expect(screen.getByLabelText('Default grid, Tian grid')).toBeOnTheScreen();
  });

  it('does not present unreadable profiles as a fresh install', async () => {
    const services = await renderApp();
    await relaunchWithReadFault(services, 'profiles');
    expect(screen.getByText('Your profiles could not be read')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();

    services.keyValueStorage.readFaults.clear();
    await pressControl('Retry');
    expect(screen.getByText('Evening, Lin')).toBeOnTheScreen();
  });

  it('saves a new profile beside the unreadable ones', async () => {
    const services = await renderApp();
    await relaunchWithReadFault(services, 'profiles');
    await pressControl('Use a new profile for now');
    await enterText('Name', 'Mei');
    await pressControl('Start writing');

    expect(screen.getByText('Evening, Mei')).toBeOnTheScreen();
    const names = selectProfiles(await loadStoredState(services)).map(({ name }) => name);
    expect(names.sort()).toEqual(['Lin', 'Mei']);
  });
});

describe('failed writes', () => {
  it('warns during a stroke without cancelling it, and saves the attempt on retry', async () => {
    const services = await renderApp();
    await openCharacter('十');
    await pressControl('Practice');
    const [firstMedian, secondMedian] = await loadMedians('十');
    const freeStorage = fillStorage(services);
    await beginStroke(firstMedian);
    sendTouches('Up', firstMedian.slice(-1));
    await beginStroke(secondMedian);
    expect(screen.queryByText(FAILED_WRITE_TITLE)).toBeNull();
    await advanceTime();
    expect(screen.getByText(FAILED_WRITE_TITLE)).toBeOnTheScreen();

    sendTouches('Up', secondMedian.slice(-1));
    await advanceTime(700);
    await pressControl('Done');
    expect(selectCompletedCount(await loadStoredState(services))).toBe(0);
    freeStorage();
    await pressControl('Retry');
    expect(screen.queryByText(FAILED_WRITE_TITLE)).toBeNull();
    expect(selectCompletedCount(await loadStoredState(services))).toBe(1);
  });

  it('flushes pending writes when the app goes to the background', async () => {
    AppState.addEventListener.mockClear();
    const services = await renderApp();
    await pressControl('Settings');
    const freeStorage = fillStorage(services);
    await pressControl('Left-handed layout');
    freeStorage();
    expect(selectSettings(await loadStoredState(services)).leftHanded).toBe(false);

    act(() => {
      for (const [type, listener] of AppState.addEventListener.mock.calls)
        if (type === 'change') listener('background');
    });
    expect(selectSettings(await loadStoredState(services)).leftHanded).toBe(true);
  });
});

describe('error boundary', () => {
  it('replaces a screen that throws, and leads back to Home', async () => {
    const { clock } = await renderApp();
    await pressControl('Settings');
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const getOffset = jest.spyOn(clock, 'getUtcOffsetMinutes').mockImplementation(() => {
      throw new Error('the time zone is unavailable');
    });
    await pressControl(/^Language,/);
    await pressControl('简体中文');
    getOffset.mockRestore();
    logError.mockRestore();
    expect(screen.getByText('这一页出了问题')).toBeOnTheScreen();

    await pressControl('回到首页');
    expect(screen.getByText('Lin，晚上好')).toBeOnTheScreen();
  });
});
