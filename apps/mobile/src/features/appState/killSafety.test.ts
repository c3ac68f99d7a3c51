import fc from 'fast-check';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { launchApp } from '../../../dev/testing/headlessApp';
import { recordStorage } from '../../../dev/testing/storageRecorder';
import { performAction, userActionArbitrary } from '../../../dev/testing/userActions';
import { expectTotalsToEqualHistory, readUserData } from '../../../dev/testing/userData';
import { getHistoryId } from '../profiles/profileSchema';
import { selectProfiles } from '../profiles/profilesSlice';
import { selectStorageHealth } from '../storageHealth/storageHealthSlice';

const SEED = 20260914;
const ACTIONS = fc.sample(userActionArbitrary, { seed: SEED, numRuns: 120 });

/** Plays `ACTIONS`. With `shouldFlush`, `savedCounts` has the number of writes made when each one was saved. */
async function recordSession({ shouldFlush }) {
  const app = await launchApp();
  const recorder = recordStorage(app.storage);
  const savedCounts = [0];
  for (const action of ACTIONS) {
    await performAction(app, action);
    if (!shouldFlush) continue;
    await app.flush();
    savedCounts.push(recorder.operations.length);
  }
  await app.flush();
  return { recorder, savedCounts, endTime: app.clock.now() };
}

async function restartOn(storage, time) {
  const app = await launchApp({ storage, clock: createFakeClock(time) });
  return { app, profiles: await readUserData(app) };
}

/** The result of restarting after each number of writes in turn. */
async function restartAfterEachWrite({ recorder, endTime }) {
  const restarts = [];
  for (let writeCount = 0; writeCount <= recorder.operations.length; writeCount++) {
    restarts.push(await restartOn(recorder.createStorageAfter(writeCount), endTime));
  }
  return restarts;
}

function removeAbandonedAttempts(profiles) {
  return profiles.map((profile) => ({
    ...profile,
    attempts: profile.attempts.filter((attempt) => attempt.state === 'completed'),
  }));
}

function findOrphanKeys(app) {
  const ownerIds = app.select(selectProfiles).flatMap((profile) => [profile.id, getHistoryId(profile)]);
  return [...app.storage.values.keys()].filter(
    (key) => !['device', ...ownerIds].includes(key.split('/').slice(1, -2).join('/')),
  );
}

describe.each([
  ['each action saved before the next', true],
  ['actions overlapping their writes', false],
])('a kill at each write in turn, with %s', (_name, shouldFlush) => {
  let session;
  let restarts;

  beforeAll(async () => {
    session = await recordSession({ shouldFlush });
    restarts = await restartAfterEachWrite(session);
  });

  it('restarts with totals that equal the history', () => {
    restarts.flatMap(({ profiles }) => profiles).forEach(expectTotalsToEqualHistory);
  });

  it('restarts with every value readable', () => {
    expect(restarts.flatMap(({ app }) => app.select(selectStorageHealth).unreadableParts)).toEqual([]);
  });

  it('leaves no key of a deleted profile or a reset history', () => {
    expect(restarts.flatMap(({ app }) => findOrphanKeys(app))).toEqual([]);
  });

  it('keeps each attempt whose record was written, and abandons each attempt in progress', () => {
    const findAttempt = (writeCount, attemptId) =>
      restarts[writeCount].profiles.flatMap(({ attempts }) => attempts).find(({ id }) => id === attemptId);
    const expectedStates = new Map();

    session.recorder.operations.forEach(([key, value], index) => {
      if (value === null || !/\/(attempts|startedAttempts)\//.test(key)) return;
      for (const { id, state } of [JSON.parse(value).data].flat()) {
        expectedStates.set(id, state ?? expectedStates.get(id) ?? 'abandoned');
        expect(findAttempt(index + 1, id)?.state).toBe(expectedStates.get(id));
      }
    });

    expect(new Set(expectedStates.values())).toEqual(new Set(['completed', 'abandoned']));
  });

  if (!shouldFlush) return;

  it('restarts with the interrupted action either complete or absent', () => {
    const getData = (writeCount) => removeAbandonedAttempts(restarts[writeCount].profiles);

    session.savedCounts.slice(1).forEach((endCount, actionIndex) => {
      const startCount = session.savedCounts[actionIndex];
      for (let writeCount = startCount + 1; writeCount < endCount; writeCount++) {
        expect([getData(startCount), getData(endCount)]).toContainEqual(getData(writeCount));
      }
    });
  });

  it('gives the same data when the recovery itself is killed after its first write', async () => {
    for (let writeCount = 0; writeCount < restarts.length; writeCount += 3) {
      const storage = session.recorder.createStorageAfter(writeCount);
      const recovery = recordStorage(storage);
      await launchApp({ storage });

      const { profiles } = await restartOn(recovery.createStorageAfter(1), session.endTime);

      expect(profiles).toEqual(restarts[writeCount].profiles);
    }
  });
});

it('covers every kind of destructive action with its seed', () => {
  expect(ACTIONS.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['deleteProfile', 'resetHistory', 'leaveAttemptInProgress', 'toggleFavorite']),
  );
});
