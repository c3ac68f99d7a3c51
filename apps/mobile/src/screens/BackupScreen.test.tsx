import { DAY_MS } from '@inkgrid/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createReadableFile } from '../../dev/fakes/memoryFiles';
import { addRowToEveryTable, launchAppWithProfile, writeCharacter } from '../../dev/testing/headlessApp';
import {
  advanceTime,
  launchApp,
  loadStoredStore,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { MAX_BACKUP_BYTES, MAX_BACKUP_PROFILE_COUNT } from '../features/backup/backupFormat';
import { createBackup } from '../features/backup/createBackup';
import { addFavorite } from '../features/favorites/favoriteThunks';
import { selectProfiles } from '../features/profiles/profilesSlice';

let backupText;

beforeAll(async () => {
  const source = await launchAppWithProfile();
  await addRowToEveryTable(source);
  const { uri } = await source.dispatch(createBackup(() => {}));
  backupText = new TextDecoder().decode(source.fileStore.files.get(uri).bytes);
});

function createFile(text = backupText) {
  return createReadableFile('backup.json', new TextEncoder().encode(text));
}

function createEditedFile(changes) {
  return createFile(JSON.stringify({ ...JSON.parse(backupText), ...changes }));
}

function createFileWithProfiles(profileCount) {
  const entry = { ...JSON.parse(backupText).entries[0], lastAttemptNumber: 0 };
  return createEditedFile({ entries: Array(profileCount).fill(entry), entryCount: profileCount });
}

async function openBackup() {
  await pressControl('Settings');
  await pressControl('Backup and restore');
}

async function renderBackup(options) {
  const services = await renderApp(options);
  await openBackup();
  return services;
}

async function pickFile(services, file) {
  services.filePicker.pickFile.mockResolvedValueOnce(file);
  await pressControl('Choose a backup file');
}

async function loadProfileNames(services) {
  return selectProfiles((await loadStoredStore(services)).getState())
    .map(({ name }) => name)
    .sort();
}

describe('backing up', () => {
  it('shares one file with the profiles, and deletes the expired temporary files', async () => {
    const services = await renderBackup();
    expect(screen.getByText(/up to 512 MB/)).toBeOnTheScreen();
    await pressControl('Share a backup');
    services.clock.advance(2 * DAY_MS);
    await pressControl('Share a backup');

    const [uri, mimeType] = services.fileSharer.shareFile.mock.lastCall;
    const { files } = services.temporaryFileStore;
    expect(mimeType).toBe('application/json');
    expect([...files.keys()]).toEqual([uri]);
    expect(JSON.parse(new TextDecoder().decode(files.get(uri).bytes)).entries[0].data.name).toBe('Lin');
    expect(screen.getByText('The backup file was made')).toBeOnTheScreen();
  });

  it('distinguishes a full disk from a failed share sheet', async () => {
    const services = await renderBackup();
    services.temporaryFileStore.isDiskFull = true;
    await pressControl('Share a backup');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();

    services.temporaryFileStore.isDiskFull = false;
    services.fileSharer.shareFile.mockRejectedValueOnce(new Error('sharing is unavailable'));
    await pressControl('Share a backup');
    expect(screen.getByText(/share sheet could not be opened/)).toBeOnTheScreen();
  });

  it('shares nothing when storage is unavailable', async () => {
    const { keyValueStorage, fileSharer } = await renderBackup({
      prepare: (dispatch, { clock }) => writeCharacter({ dispatch, clock }, '火'),
    });
    jest.spyOn(keyValueStorage, 'getItem').mockRejectedValue(new Error('disk I/O error'));
    jest.spyOn(keyValueStorage, 'getAllKeys').mockRejectedValue(new Error('disk I/O error'));
    await pressControl('Share a backup');

    expect(screen.getByText(/^The data on this phone could not be read/)).toBeOnTheScreen();
    expect(fileSharer.shareFile).not.toHaveBeenCalled();
  });

  it('warns that a backup lacks unreadable data', async () => {
    const services = await renderApp({ prepare: (dispatch) => dispatch(addFavorite({ code: '火' })) });
    const { values, readFaults } = services.keyValueStorage;
    readFaults.set(
      [...values.keys()].find((key) => key.includes('/favorites/')),
      'reject',
    );
    await launchApp(services);
    await openBackup();
    await pressControl('Share a backup');

    expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('shows what a file holds, and writes nothing when cancelled', async () => {
    const services = await renderBackup();
    const storedValues = new Map(services.keyValueStorage.values);
    await pickFile(services, createFile());

    expect(screen.getByText('Found 1 profile')).toBeOnTheScreen();
    expect(screen.getByText(/6 attempts, \d favourites, 1 test, 1 word list, 1 sheet/)).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(screen.getByLabelText('Choose a backup file')).toBeOnTheScreen();
    expect(services.keyValueStorage.values).toEqual(storedValues);
  });

  it('adds the profiles once on a double tap, and keeps the active one', async () => {
    const services = await renderBackup();
    await pickFile(services, createFile());
    const button = screen.getByLabelText('Restore');
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(screen.getByText('Restored 1 profile')).toBeOnTheScreen();
    await pressControl('Done');

    expect(screen.getByText('Evening, Lin')).toBeOnTheScreen();
    expect(await loadProfileNames(services)).toEqual(['Lin', '小明']);
  });

  it('leads from First run to Home', async () => {
    const services = await renderApp({ profile: null });
    await pressControl('New phone? Restore a backup');
    expect(screen.queryByLabelText('Share a backup')).toBeNull();
    await pickFile(services, createFile());
    await pressControl('Restore');

    expect(screen.getByText('Evening, 小明')).toBeOnTheScreen();
    expect(screen.getByText('6 attempts today')).toBeOnTheScreen();
  });

  it('shows progress, and cannot be left until the restore has finished', async () => {
    const services = await renderBackup();
    const file = createFile(backupText.replace('[', `[${' '.repeat(200_000)}`));
    await pickFile(services, file);
    const { readBytes } = file;
    let resumeReads;
    const resumed = new Promise((resolve) => (resumeReads = resolve));
    file.readBytes = async (offset, length) => {
      if (offset > 0) await resumed;
      return readBytes(offset, length);
    };
    await pressControl('Restore');
    await pressControl('Back');

    expect(screen.getByLabelText('Restoring').props['aria-valuenow']).toBeGreaterThan(0);
    expect(screen.getByText('Please wait until this has finished.')).toBeOnTheScreen();
    resumeReads();
    await advanceTime();
    await pressControl('Back');
    expect(screen.getByLabelText('Edit profile: 小明')).toBeOnTheScreen();
  });

  it('names the cause for each invalid file, and changes nothing', async () => {
    const services = await renderBackup();
    const storedValues = new Map(services.keyValueStorage.values);
    const cases = [
      [createFile('%PDF-1.7'), /not an Inkgrid backup/],
      [createFile(backupText.slice(0, -40)), /file is incomplete/],
      [createEditedFile({ entries: [{ type: 'profile' }] }), /backup is damaged/],
      [createEditedFile({ version: 2 }), /newer version/],
      [{ ...createFile(), byteLength: MAX_BACKUP_BYTES + 1 }, /larger than 512 MB/],
      [createFileWithProfiles(MAX_BACKUP_PROFILE_COUNT + 1), /more than 200 profiles/],
      [createFileWithProfiles(0), /has no profiles/],
      [{ ...createFile(), readBytes: () => Promise.reject(new Error('EIO')) }, /could not be opened/],
    ];

    for (const [file, expectedMessage] of cases) {
      await pickFile(services, file);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    }
    expect(services.keyValueStorage.values).toEqual(storedValues);
  });

  it('reports a full disk, and adds no profile', async () => {
    const services = await renderBackup();
    await pickFile(services, createFile());
    services.keyValueStorage.capacityBytes = services.keyValueStorage.usedBytes + 500;
    await pressControl('Restore');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(await loadProfileNames(services)).toEqual(['Lin']);
  });
});
