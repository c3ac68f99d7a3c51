/** The fixtures are data as version 1 wrote it. Every later release must open them unchanged. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createReadableFile } from '../../../dev/fakes/memoryFiles';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { launchApp } from '../../../dev/testing/headlessApp';
import { expectTotalsToEqualHistory, readUserData } from '../../../dev/testing/userData';
import { inspectBackup } from '../backup/inspectBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { selectCachedDefinition } from '../definitions/definitionsSlice';
import { selectLanguage } from '../settings/preferencesSlice';
import { selectStorageHealth } from '../storageHealth/storageHealthSlice';

const EXPECTED_PROFILES = [
  {
    name: '小明',
    currentLesson: { system: '6-3', grade: 2, term: 1, order: 3 },
    settings: { grid: 'tian' },
    completedCount: 9,
    averageScore: 64,
    favorites: [
      { code: '长', reading: 'zhǎng', errorCount: 1, review: null },
      { code: '一', review: { passCount: 1 } },
      { code: '火', review: { passCount: 1 } },
    ],
    pastTests: [{ correct: 4 }],
    runningTest: { source: { type: 'lesson' }, correct: 1 },
    wordLists: [{ title: '周一听写', words: [{ text: '看见' }] }],
    sheets: [{ text: '长大', readings: ['zhǎng', null] }],
  },
  { name: 'Emma', grade: null, attempts: [{ code: '水', mode: 'trace', score: 90 }] },
];

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

function openStoredState() {
  const values = JSON.parse(readFixture('stored-state-v1.json').toString());
  return launchApp({ storage: createMemoryStorage(Object.entries(values)) });
}

async function openBackup() {
  const app = await launchApp();
  const file = createReadableFile('backup-v1.json', new Uint8Array(readFixture('backup-v1.json')));
  const summary = await app.dispatch(inspectBackup(file, jest.fn()));
  await app.dispatch(restoreBackup(file, summary, jest.fn()));
  return app;
}

describe.each([
  ['stored state', openStoredState],
  ['backup', openBackup],
])('the version 1 %s', (_name, openFixture) => {
  it('opens with all its data', async () => {
    const app = await openFixture();

    const profiles = await readUserData(app);

    expect(profiles).toMatchObject(EXPECTED_PROFILES);
    profiles.forEach(expectTotalsToEqualHistory);
    expect(app.select(selectStorageHealth).unreadableParts).toEqual([]);
  });

  it('decodes to the same ink', async () => {
    const [{ attempts }] = await readUserData(await openFixture());

    expect(attempts[0].strokeResults[0].points).toEqual([
      [250, 360, 0],
      [298, 436, 20],
      [328, 502, 30],
    ]);
  });
});

it("keeps the device's language and definitions from the version 1 stored state", async () => {
  const app = await openStoredState();

  expect(app.select(selectLanguage)).toBe('zh');
  expect(app.select(selectCachedDefinition, '火', app.clock.now() + 60_000).senses[0].text).toBe('fire');
});
