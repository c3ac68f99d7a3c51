import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import {
  addProfile,
  addRowToEveryTable,
  dictateCharacter,
  launchApp,
  launchAppWithProfile,
  writeCharacter,
} from '../../../dev/testing/headlessApp';
import { recordStorage } from '../../../dev/testing/storageRecorder';
import { expectTotalsToEqualHistory, readProfileData, readUserData } from '../../../dev/testing/userData';
import { READ_TIMEOUT_MS } from '../../store/guardedStorage';
import { RESERVE_KEY } from '../../store/storageKeys';
import { selectFavorite } from '../favorites/favoritesSlice';
import { ATTEMPTS_PER_PAGE } from '../history/attemptLog';
import { loadCharacterAttempts } from '../history/historyQueries';
import { selectCompletedCount } from '../history/historySelectors';
import { selectActiveProfile, selectProfiles } from '../profiles/profilesSlice';
import { deleteProfile, resetHistory } from '../profiles/profileThunks';
import { selectSettings, updateSettings } from '../settings/settingsSlice';
import { selectStorageHealth } from './storageHealthSlice';
import { retryStorage } from './storageHealthThunks';

const EXPECTED_PARTS = {
  cleanup: 'profiles',
  profiles: 'profiles',
  preferences: 'settings',
  definitions: 'definitions',
  settings: 'settings',
  sheets: 'sheets',
  wordLists: 'wordLists',
  favorites: 'favorites',
  tests: 'tests',
  startedAttempts: 'history',
  characterTotals: 'history',
  progress: 'history',
  attempts: 'history',
};

const FAULTS = {
  corrupt: (storage, key) => storage.setItem(key, storage.values.get(key).slice(0, -5)),
  'of the wrong shape': (storage, key) => storage.setItem(key, '{"version":1,"data":[7]}'),
  'of a newer version': (storage, key) => storage.setItem(key, '{"version":2,"data":[]}'),
  'too large for a row': (storage, key) => storage.setItem(key, storage.values.get(key).padEnd(2_200_000)),
  unreadable: (storage, key) => storage.readFaults.set(key, 'reject'),
  slow: (storage, key) => storage.readFaults.set(key, 'hang'),
};

let healthyValues;
let savedTime;

/** Lets each read that hangs run into its timeout. */
async function waitThroughTimeouts(promise) {
  let isSettled = false;
  const result = promise.finally(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
  return result;
}

function findKey(tableName) {
  return [...healthyValues.keys()].find((key) => key.split('/').at(-2) === tableName);
}

async function launchWithFault(injectFault, key) {
  const storage = createMemoryStorage(healthyValues);
  await injectFault(storage, key);
  const faultyValue = storage.values.get(key);
  const app = await waitThroughTimeouts(launchApp({ storage, clock: createFakeClock(savedTime) }));
  return { app, faultyValue };
}

async function repairFault(storage, key) {
  storage.readFaults.clear();
  await storage.setItem(key, healthyValues.get(key));
}

async function doNewWork(app) {
  if (!app.select(selectActiveProfile)) addProfile(app, { name: '小红' });
  app.dispatch(updateSettings({ leftHanded: true }));
  await waitThroughTimeouts(addRowToEveryTable(app));
}

function expectOldAndNewWork(profiles) {
  const sum = (getCount) => profiles.reduce((total, profile) => total + getCount(profile), 0);
  profiles.forEach(expectTotalsToEqualHistory);
  expect(profiles.at(-1).settings).toMatchObject({ grid: 'tian', leftHanded: true });
  expect({
    attemptCount: sum(({ attempts }) => attempts.length),
    errorCount: sum(({ favorites }) => favorites.find(({ code }) => code === '火').errorCount),
    sheetCount: sum(({ sheets }) => sheets.length),
    wordListCount: sum(({ wordLists }) => wordLists.length),
    testCount: sum(({ pastTests }) => pastTests.length),
  }).toEqual({ attemptCount: 12, errorCount: 2, sheetCount: 2, wordListCount: 2, testCount: 2 });
}

beforeAll(async () => {
  const app = await launchAppWithProfile();
  await app.dispatch(resetHistory());
  await addRowToEveryTable(app);
  healthyValues = new Map(app.storage.values);
  savedTime = app.clock.now();
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('has a fault case for every kind of stored key', () => {
  const dataKeys = [...healthyValues.keys()].filter((key) => key !== RESERVE_KEY);
  const tableNames = new Set(dataKeys.map((key) => key.split('/').at(-2)));

  expect(tableNames).toEqual(new Set(Object.keys(EXPECTED_PARTS)));
});

describe.each(Object.entries(FAULTS))('a value that is %s', (_faultName, injectFault) => {
  describe.each(Object.entries(EXPECTED_PARTS))('in %s', (tableName, expectedPart) => {
    it('is reported and preserved while new work is saved', async () => {
      const { app, faultyValue } = await launchWithFault(injectFault, findKey(tableName));

      await doNewWork(app);

      expect(app.select(selectStorageHealth).unreadableParts).toEqual([expectedPart]);
      // Compared as a boolean, because Jest takes minutes to print the difference of a 2 MB value.
      expect(app.storage.values.get(findKey(tableName)) === faultyValue).toBe(true);
      await repairFault(app.storage, findKey(tableName));
      expectOldAndNewWork(await readUserData(await app.restart()));
    });

    it('is merged with the new work when Retry succeeds', async () => {
      const { app } = await launchWithFault(injectFault, findKey(tableName));
      await doNewWork(app);
      await repairFault(app.storage, findKey(tableName));

      expect(await app.dispatch(retryStorage())).toBe(true);

      expectOldAndNewWork(await readUserData(app));
      expectOldAndNewWork(await readUserData(await app.restart()));
    });
  });
});

describe('an unreadable value', () => {
  it('gives defaults for its part and leaves the other parts intact', async () => {
    const { app } = await launchWithFault(FAULTS.corrupt, findKey('settings'));

    expect(app.select(selectSettings).grid).toBe('mi');
    expect(app.select(selectCompletedCount)).toBe(6);
  });

  it('is still reported after a Retry that fails', async () => {
    const { app } = await launchWithFault(FAULTS.corrupt, findKey('favorites'));

    expect(await app.dispatch(retryStorage())).toBe(false);
    expect(app.select(selectStorageHealth)).toMatchObject({
      unreadableParts: ['favorites'],
      isRetrying: false,
    });
  });

  it('does not hide the new work from the next launch', async () => {
    const { app } = await launchWithFault(FAULTS.corrupt, findKey('favorites'));

    await dictateCharacter(app, '水', 0);

    expect((await app.restart()).select(selectFavorite, '水')).toMatchObject({ errorCount: 1 });
  });

  it.each(['progress', 'characterTotals', 'favorites'])(
    'in %s is counted once when a kill interrupts the merge',
    async (tableName) => {
      const { app } = await launchWithFault(FAULTS.unreadable, findKey(tableName));
      await doNewWork(app);
      app.storage.readFaults.clear();
      const recorder = recordStorage(app.storage);
      await app.dispatch(retryStorage());

      const restartedApp = await launchApp({ storage: recorder.createStorageAfter(1), clock: app.clock });

      expect(recorder.operations).toHaveLength(2);
      expectOldAndNewWork(await readUserData(restartedApp));
    },
  );

  it('loses no attempt when the page that took over from it is unreadable in turn', async () => {
    const { app } = await launchWithFault(FAULTS.unreadable, findKey('progress'));
    await writeCharacter(app, '水');
    app.storage.readFaults.clear();
    app.storage.readFaults.set(findKey('progress').replace(/0$/, '1'), 'reject');
    const restartedApp = await app.restart();

    for (let count = 0; count < ATTEMPTS_PER_PAGE; count++) await writeCharacter(restartedApp, '山');

    app.storage.readFaults.clear();
    const profileData = await readProfileData(await restartedApp.restart());
    expect(profileData.attempts).toHaveLength(6 + 1 + ATTEMPTS_PER_PAGE);
    expectTotalsToEqualHistory(profileData);
  });

  it('is removed with its profile', async () => {
    const { app } = await launchWithFault(FAULTS.corrupt, findKey('favorites'));

    await app.dispatch(deleteProfile(app.select(selectActiveProfile).id));
    await app.flush();

    expect(app.storage.values.has(findKey('favorites'))).toBe(false);
    expect(app.select(selectStorageHealth).unreadableParts).toEqual([]);
  });
});

describe('storage that fails every read and listing', () => {
  async function launchWithoutStorage() {
    const storage = createMemoryStorage(healthyValues);
    const spies = ['getItem', 'getAllKeys'].map((method) =>
      jest.spyOn(storage, method).mockRejectedValue(new Error('database is locked')),
    );
    const app = await launchApp({ storage, clock: createFakeClock(savedTime) });
    return { app, repairStorage: () => spies.forEach((spy) => spy.mockRestore()) };
  }

  it('is never written', async () => {
    const { app } = await launchWithoutStorage();

    await doNewWork(app);

    expect(app.storage.values).toEqual(healthyValues);
  });

  it('has the old and the new profiles after Retry', async () => {
    const { app, repairStorage } = await launchWithoutStorage();
    addProfile(app, { name: '小红' });
    await app.flush();
    repairStorage();

    expect(await app.dispatch(retryStorage())).toBe(true);

    expect((await app.restart()).select(selectProfiles).map(({ name }) => name)).toEqual(['小明', '小红']);
  });
});

describe('a full disk', () => {
  async function writeOnFullDisk() {
    const app = await launchAppWithProfile();
    app.storage.capacityBytes = app.storage.usedBytes;
    await dictateCharacter(app, '火', 40);
    await writeCharacter(app, '水');
    await app.flush();
    return app;
  }

  it('is reported, and the work stays on screen', async () => {
    const app = await writeOnFullDisk();

    expect(app.select(selectStorageHealth).hasFailedWrite).toBe(true);
    expect((await app.dispatch(loadCharacterAttempts('水'))).attempts).toHaveLength(1);
  });

  it('loses nothing once Retry finds room', async () => {
    const app = await writeOnFullDisk();
    app.storage.capacityBytes = Infinity;

    expect(await app.dispatch(retryStorage())).toBe(true);

    const storedData = await readProfileData(await launchApp({ storage: app.storage, clock: app.clock }));
    expect(storedData).toMatchObject({
      attempts: [{ code: '火' }, { code: '水' }],
      favorites: [{ code: '火' }],
    });
    expectTotalsToEqualHistory(storedData);
  });

  it('is tried again by the next change', async () => {
    const app = await writeOnFullDisk();
    app.storage.capacityBytes = Infinity;

    app.dispatch(updateSettings({ grid: 'tian' }));
    await jest.advanceTimersByTimeAsync(100);

    expect(app.select(selectStorageHealth).hasFailedWrite).toBe(false);
  });
});

it('writes a pending change on flush, without waiting for a timer', async () => {
  const app = await launchAppWithProfile();
  app.dispatch(updateSettings({ inkColor: 'blue' }));

  await app.flush();

  expect((await launchApp({ storage: app.storage })).select(selectSettings).inkColor).toBe('blue');
});
