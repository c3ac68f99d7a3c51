import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import {
  addProfile,
  addRowToEveryTable,
  answerTestItem,
  createAttemptResult,
  dictateCharacter,
  launchApp,
  launchAppWithProfile,
  TEST_ITEMS,
  writeCharacter,
} from '../../../dev/testing/headlessApp';
import { recordStorage } from '../../../dev/testing/storageRecorder';
import { expectTotalsToEqualHistory, readProfileData, readUserData } from '../../../dev/testing/userData';
import { RESERVE_KEY } from '../../store/storageKeys';
import { abandonAttempt, completeAttempt, startAttempt } from '../history/attemptThunks';
import { selectCompletedCount } from '../history/historySelectors';
import { selectActiveHistoryId, selectActiveProfileId } from '../profiles/profilesSlice';
import { deleteProfile, resetHistory } from '../profiles/profileThunks';
import { findNextItemIndex, selectTest } from '../tests/testsSlice';
import { startTest } from '../tests/testThunks';
import { selectStorageHealth } from './storageHealthSlice';
import { quarantineCorruptValues, retryStorage } from './storageHealthThunks';

const SAVED_ATTEMPT_COUNT = 6;
const CORRUPT_VALUE = '{"version":1,"da';

let source;

function findKey(tableName) {
  return [...source.storage.values.keys()].find((key) => key.split('/').at(-2) === tableName);
}

function listKeysOf(storage, ownerId) {
  return [...storage.values.keys()].filter((key) => key.includes(ownerId));
}

function launchOn(storage) {
  return launchApp({ storage, clock: source.clock });
}

beforeAll(async () => {
  source = await launchAppWithProfile();
  await addRowToEveryTable(source);
});

describe('an attempt made while its history can be neither read nor listed', () => {
  const PRACTICE = { code: '水', kind: 'practice', grid: 'mi' };

  async function launchWithoutHistory() {
    const storage = createMemoryStorage(source.storage.values);
    storage.readFaults.set(findKey('progress'), 'reject');
    const getAllKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));
    function repairStorage() {
      storage.readFaults.clear();
      getAllKeys.mockRestore();
    }
    return { app: await launchOn(storage), repairStorage };
  }

  it('is reported as unsaved until Retry succeeds', async () => {
    const { app, repairStorage } = await launchWithoutHistory();
    await writeCharacter(app, '水');

    await app.dispatch(retryStorage());
    expect(app.select(selectStorageHealth).isUnavailable).toBe(true);

    repairStorage();
    await app.dispatch(retryStorage());
    expect(app.select(selectStorageHealth).isUnavailable).toBe(false);
  });

  it.each([
    ['Retry', (app) => app.dispatch(retryStorage())],
    ['a flush', (app) => app.flush()],
    ['the next attempt', (app) => app.dispatch(abandonAttempt(app.dispatch(startAttempt(PRACTICE))))],
  ])('is recorded by %s once storage is back', async (_name, recover) => {
    const { app, repairStorage } = await launchWithoutHistory();
    await dictateCharacter(app, '水', 40);
    repairStorage();

    await recover(app);

    expect(app.select(selectCompletedCount)).toBe(SAVED_ATTEMPT_COUNT + 1);
    const profileData = await readProfileData(await app.restart());
    expect(profileData.attempts[SAVED_ATTEMPT_COUNT]).toMatchObject({ code: '水', score: 40 });
    expect(profileData.favorites.map(({ code }) => code)).toContain('水');
    expectTotalsToEqualHistory(profileData);
  });

  it('keeps its result when the screen abandons it afterwards', async () => {
    const { app, repairStorage } = await launchWithoutHistory();
    const attemptId = app.dispatch(startAttempt(PRACTICE));
    await app.dispatch(completeAttempt(attemptId, createAttemptResult()));

    await app.dispatch(abandonAttempt(attemptId));

    repairStorage();
    expect((await app.restart()).select(selectCompletedCount)).toBe(SAVED_ATTEMPT_COUNT + 1);
  });

  it('can be completed after storage is back', async () => {
    const { app, repairStorage } = await launchWithoutHistory();
    const attemptId = app.dispatch(startAttempt(PRACTICE));
    await app.flush();
    repairStorage();
    await app.dispatch(retryStorage());

    const attempt = await app.dispatch(completeAttempt(attemptId, createAttemptResult()));

    expect(attempt).toMatchObject({ number: SAVED_ATTEMPT_COUNT + 1, state: 'completed' });
  });

  it('advances its test at once, and is linked to it when recorded', async () => {
    const { app, repairStorage } = await launchWithoutHistory();
    const testId = app.dispatch(startTest({ type: 'favorites' }, TEST_ITEMS));

    await answerTestItem(app, testId, 0, 40);
    expect(findNextItemIndex(app.select(selectTest, testId))).toBe(1);

    repairStorage();
    const { items } = (await app.restart()).select(selectTest, testId);
    expect(items[0].result).toEqual({ attemptNumber: SAVED_ATTEMPT_COUNT + 1, score: 40, passed: false });
  });
});

describe('accepting the loss of a corrupt value', () => {
  function launchWithCorruptValue(tableName) {
    return launchOn(createMemoryStorage([...source.storage.values, [findKey(tableName), CORRUPT_VALUE]]));
  }

  function countCorruptValues(storage) {
    return [...storage.values.values()].filter((value) => value === CORRUPT_VALUE).length;
  }

  it.each(['preferences', 'favorites', 'tests', 'characterTotals', 'progress', 'attempts'])(
    'in %s ends the report, and keeps the value and the new work',
    async (tableName) => {
      const app = await launchWithCorruptValue(tableName);
      await dictateCharacter(app, '水', 40);
      const expectedData = await readProfileData(app);

      expect(await app.dispatch(quarantineCorruptValues())).toBe(true);

      const restartedApp = await app.restart();
      expect(await readProfileData(restartedApp)).toEqual(expectedData);
      expect(restartedApp.select(selectStorageHealth).unreadableParts).toEqual([]);
      expect(countCorruptValues(app.storage)).toBe(1);
    },
  );

  it('preserves the value when killed at each write in turn', async () => {
    const app = await launchWithCorruptValue('favorites');
    const recorder = recordStorage(app.storage);

    await app.dispatch(quarantineCorruptValues());

    const counts = recorder.operations.map((_, index) =>
      countCorruptValues(recorder.createStorageAfter(index + 1)),
    );
    expect(counts).toEqual([2, 1]);
  });

  it('leaves a value that is removed with its profile', async () => {
    const app = await launchWithCorruptValue('favorites');
    await app.dispatch(quarantineCorruptValues());

    await app.dispatch(deleteProfile(app.select(selectActiveProfileId)));
    await app.flush();

    expect(countCorruptValues(app.storage)).toBe(0);
  });

  it('merges a value that has become valid instead', async () => {
    const app = await launchWithCorruptValue('favorites');
    await app.storage.setItem(findKey('favorites'), source.storage.values.get(findKey('favorites')));

    await app.dispatch(quarantineCorruptValues());

    expect(await readProfileData(await app.restart())).toEqual(await readProfileData(source));
  });

  it('does not overwrite a value whose read fails', async () => {
    const storage = createMemoryStorage(source.storage.values);
    storage.readFaults.set(findKey('favorites'), 'reject');
    const app = await launchOn(storage);

    expect(await app.dispatch(quarantineCorruptValues())).toBe(false);

    expect(storage.values.get(findKey('favorites'))).toBe(source.storage.values.get(findKey('favorites')));
  });
});

describe.each([
  ['deleting a profile', selectActiveProfileId, deleteProfile],
  ['resetting the history', selectActiveHistoryId, resetHistory],
])('%s on a full disk', (_name, selectOwnerId, discard) => {
  async function launchOnFullDisk() {
    const app = await launchOn(createMemoryStorage(source.storage.values));
    app.storage.capacityBytes = app.storage.usedBytes;
    await writeCharacter(app, '水');
    await app.flush();
    return { app, ownerId: app.select(selectOwnerId) };
  }

  it('frees the space, so that writes succeed again', async () => {
    const { app, ownerId } = await launchOnFullDisk();

    await app.dispatch(discard(ownerId));
    await app.flush();

    expect(listKeysOf(app.storage, ownerId)).toEqual([]);
    addProfile(app);
    expect(await app.flush()).toBe(true);
  });

  it('restores the reserve for the next time', async () => {
    const { app, ownerId } = await launchOnFullDisk();

    await app.dispatch(discard(ownerId));
    await app.flush();

    expect(app.storage.values.has(RESERVE_KEY)).toBe(true);
  });

  it('keeps or removes the whole history when killed at each write in turn', async () => {
    const { app, ownerId } = await launchOnFullDisk();
    const recorder = recordStorage(app.storage);
    await app.dispatch(discard(ownerId));
    await app.flush();

    for (let writeCount = 0; writeCount <= recorder.operations.length; writeCount++) {
      const restartedApp = await launchOn(recorder.createStorageAfter(writeCount));

      if (restartedApp.select(selectOwnerId) === ownerId) {
        expect(restartedApp.select(selectCompletedCount)).toBeGreaterThanOrEqual(SAVED_ATTEMPT_COUNT);
        (await readUserData(restartedApp)).forEach(expectTotalsToEqualHistory);
      } else {
        expect(listKeysOf(restartedApp.storage, ownerId)).toEqual([]);
      }
    }
  });
});
