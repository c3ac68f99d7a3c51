import fc from 'fast-check';
import {
  createBackupText,
  createFile,
  ignoreProgress,
  listProfileKeys,
  restoreFile,
} from '../../../dev/testing/backupFiles';
import {
  addProfile,
  addRowToEveryTable,
  launchApp,
  launchAppWithProfile,
  writeCharacter,
} from '../../../dev/testing/headlessApp';
import { recordStorage } from '../../../dev/testing/storageRecorder';
import { performAction, userActionArbitrary } from '../../../dev/testing/userActions';
import { expectTotalsToEqualHistory, readProfileData, readUserData } from '../../../dev/testing/userData';
import { selectCompletedCount } from '../history/historySelectors';
import { selectActiveProfile, selectProfiles } from '../profiles/profilesSlice';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { inspectBackup } from './inspectBackup';
import { CHUNK_BYTES } from './readBackup';

function editBackup(text, edit) {
  const backup = JSON.parse(text);
  return JSON.stringify(edit(backup) ?? backup);
}

function sortKeys(text) {
  return editBackup(text, (backup) => Object.fromEntries(Object.entries(backup).sort()));
}

let source;
let backupText;
let sourceData;

beforeAll(async () => {
  source = await launchAppWithProfile();
  await addRowToEveryTable(source);
  addProfile(source, { name: 'Emma 👩‍🎨', grade: null });
  await writeCharacter(source, '水');
  backupText = await createBackupText(source);
  sourceData = await readUserData(source);
});

describe('backup then restore', () => {
  it('gives equal data after any sequence of actions', async () => {
    const property = fc.asyncProperty(
      fc.array(userActionArbitrary, { maxLength: 60, size: 'max' }),
      async (actions) => {
        const firstApp = await launchApp();
        for (const action of actions) await performAction(firstApp, action);
        const sourceApp = await firstApp.restart();
        const targetApp = await launchApp({ clock: sourceApp.clock });

        await restoreFile(targetApp, createFile(await createBackupText(sourceApp)));

        expect(await readUserData(await targetApp.restart())).toEqual(await readUserData(sourceApp));
      },
    );
    await fc.assert(property, { numRuns: 40 });
  });

  it('reports what it found before writing anything', async () => {
    const app = await launchApp();

    const summary = await app.dispatch(inspectBackup(createFile(backupText), ignoreProgress));

    expect(summary.profiles).toMatchObject([
      {
        name: '小明',
        grade: 2,
        attemptCount: 6,
        favoriteCount: 2,
        testCount: 1,
        wordListCount: 1,
        sheetCount: 1,
      },
      { name: 'Emma 👩‍🎨', grade: null, attemptCount: 1, favoriteCount: 0 },
    ]);
    expect(app.storage.values.size).toBe(0);
  });

  it('adds the profiles beside the existing ones, and keeps the active profile', async () => {
    const app = await launchAppWithProfile({ clock: source.clock });
    await writeCharacter(app, '山');
    const expectedData = await readProfileData(app);

    await restoreFile(app, createFile(backupText));
    await restoreFile(app, createFile(backupText));

    expect(
      app
        .select(selectProfiles)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Emma 👩‍🎨', 'Emma 👩‍🎨 (2)', '小明', '小明 (2)', '小明 (3)']);
    expect(await readProfileData(await app.restart())).toEqual(expectedData);
  });

  it('continues the restored history with new attempts', async () => {
    const app = await launchApp({ clock: source.clock });
    await restoreFile(app, createFile(backupText));

    await writeCharacter(app, '火');

    expect(app.select(selectCompletedCount)).toBe(7);
    expectTotalsToEqualHistory(await readProfileData(app));
  });

  it('writes and reads a long history in chunks, with progress', async () => {
    const sourceApp = await launchAppWithProfile();
    for (let count = 0; count < 900; count++) await writeCharacter(sourceApp, '火');
    const [backupFractions, restoreFractions] = [[], []];
    const file = createFile(await createBackupText(sourceApp, (fraction) => backupFractions.push(fraction)));
    const readBytes = jest.spyOn(file, 'readBytes');
    const app = await launchApp();

    await restoreFile(app, file, (fraction) => restoreFractions.push(fraction));

    expect(app.select(selectCompletedCount)).toBe(900);
    expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBeLessThan(file.byteLength / 2);
    for (const fractions of [backupFractions, restoreFractions]) {
      expect([fractions[0] < 0.5, fractions.at(-1)]).toEqual([true, 1]);
    }
  });

  it('keeps text that looks like the boundary of an entry', async () => {
    const name = '},{"type":"x"},{';
    const sourceApp = await launchApp();
    addProfile(sourceApp);
    addProfile(sourceApp, { name });
    addProfile(sourceApp);
    const app = await launchApp();

    await restoreFile(app, createFile(await createBackupText(sourceApp)));

    expect(app.select(selectProfiles)[1].name).toBe(name);
  });

  it('gives equal data wherever a chunk ends in a multi-byte character or a separator', async () => {
    const bytes = Buffer.from(backupText);
    const offsets = [bytes.indexOf('周'), bytes.indexOf(',\n{"type":"sheets"')];

    for (const offset of offsets.flatMap((start) => [1, 2, 3, 6].map((count) => start + count))) {
      const app = await launchApp({ clock: source.clock });
      await restoreFile(app, createFile(' '.repeat(CHUNK_BYTES - offset) + backupText));
      expect(await readUserData(app)).toEqual(sourceData);
    }
  });

  it.each([
    ['renamed', (text) => createFile(text, 'wx_1726308000.txt')],
    ['re-indented', (text) => createFile(JSON.stringify(JSON.parse(text), null, '\t'))],
    ['saved with a byte-order mark', (text) => createFile(`\uFEFF${text}`)],
    ['saved with CRLF', (text) => createFile(text.replaceAll('\n', '\r\n'))],
    ['saved with sorted keys', (text) => createFile(sortKeys(text))],
    [
      'saved with every key sorted',
      (text) =>
        createFile(
          JSON.stringify(JSON.parse(text), (_key, value) =>
            value?.constructor.name === 'Object' ? Object.fromEntries(Object.entries(value).sort()) : value,
          ),
        ),
    ],
    [
      'saved with escaped Unicode',
      (text) =>
        createFile(
          text.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
        ),
    ],
  ])('accepts a file that was %s', async (_name, createVariant) => {
    const app = await launchApp({ clock: source.clock });

    await restoreFile(app, createVariant(backupText));

    expect(await readUserData(app)).toEqual(sourceData);
  });
});

describe('a refused file', () => {
  const findEntry = (backup, type) => backup.entries.find((entry) => entry.type === type);

  it.each([
    ['that is empty', 'truncated', () => ''],
    ['cut in the middle', 'truncated', (text) => text.slice(0, text.length / 2)],
    ['without its last brace', 'truncated', (text) => text.trimEnd().slice(0, -1)],
    ['that is a PDF', 'foreign', () => '%PDF-1.7\n'],
    ['that is other JSON', 'foreign', () => '{"version":3,"entries":[{"word":"火"}]}'],
    ['that is one huge value', 'foreign', () => `["${'a'.repeat(2_000_000)}`],
    [
      'of a newer version',
      'newerVersion',
      (text) => editBackup(text, (backup) => ({ ...backup, version: 2 })),
    ],
    [
      'of a newer version with new entries first',
      'newerVersion',
      (text) =>
        sortKeys(editBackup(text, (backup) => ({ ...backup, version: 2, entries: [{ type: 'badges' }] }))),
    ],
    ['with broken syntax', 'damaged', (text) => text.replace('"type":"sheets"', '"type":sheets')],
    ['with a missing entry', 'damaged', (text) => editBackup(text, (backup) => void backup.entries.pop())],
    [
      'with rows before any profile',
      'damaged',
      (text) => editBackup(text, (backup) => void backup.entries.reverse()),
    ],
    [
      'with a name of 21 characters',
      'damaged',
      (text) => editBackup(text, (backup) => void (findEntry(backup, 'profile').data.name = '名'.repeat(21))),
    ],
    [
      'with a repeated attempt number',
      'damaged',
      (text) => editBackup(text, (backup) => void (findEntry(backup, 'attempts').data[0].number = 2)),
    ],
    [
      'with 201 profiles',
      'tooManyProfiles',
      (text) => editBackup(text, (backup) => ({ ...backup, entries: Array(201).fill(backup.entries[0]) })),
    ],
  ])('%s is reported as %s and changes nothing', async (_name, reason, createVariant) => {
    const app = await launchAppWithProfile();
    const expectedValues = new Map(app.storage.values);

    await expect(restoreFile(app, createFile(createVariant(backupText)))).rejects.toMatchObject({ reason });

    expect(app.storage.values).toEqual(expectedValues);
  });

  it('is not read when it exceeds the size limit', async () => {
    const file = { name: 'video.mp4', byteLength: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

    await expect(restoreFile(await launchApp(), file)).rejects.toMatchObject({ reason: 'tooLarge' });

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('is reported when it cannot be read', async () => {
    const file = {
      ...createFile(backupText),
      readBytes: () => Promise.reject(new Error('permission revoked')),
    };

    await expect(restoreFile(await launchApp(), file)).rejects.toMatchObject({ reason: 'unreadableFile' });
  });
});

describe('an interrupted restore', () => {
  it('adds every profile or leaves no key, when killed at each write in turn', async () => {
    const app = await launchApp();
    const recorder = recordStorage(app.storage);
    await restoreFile(app, createFile(backupText));

    for (let writeCount = 0; writeCount <= recorder.operations.length; writeCount++) {
      const restartedApp = await launchApp({
        storage: recorder.createStorageAfter(writeCount),
        clock: source.clock,
      });

      if (restartedApp.select(selectActiveProfile))
        expect(await readUserData(restartedApp)).toEqual(sourceData);
      else expect(listProfileKeys(restartedApp.storage)).toEqual([]);
    }
  });

  it.each([0, 1000, 6000])('adds nothing when the disk fills after %i bytes', async (capacityBytes) => {
    const app = await launchApp();
    app.storage.capacityBytes = capacityBytes;

    await expect(restoreFile(app, createFile(backupText))).rejects.toMatchObject({ reason: 'diskFull' });

    expect(listProfileKeys(app.storage)).toEqual([]);
    expect((await app.restart()).select(selectProfiles)).toEqual([]);
  });
});
