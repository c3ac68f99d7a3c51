import {
  createBackupText,
  createFile,
  ignoreProgress,
  listProfileKeys,
  restoreFile,
} from '../../../dev/testing/backupFiles';
import { launchApp, launchAppWithProfile, writeCharacter } from '../../../dev/testing/headlessApp';
import { ATTEMPTS_PER_PAGE } from '../history/attemptLog';
import { selectCompletedCount } from '../history/historySelectors';
import { createBackup } from './createBackup';

describe('a backup', () => {
  it('reports a full disk', async () => {
    const app = await launchAppWithProfile();
    app.fileStore.isDiskFull = true;

    await expect(app.dispatch(createBackup(ignoreProgress))).rejects.toMatchObject({ reason: 'diskFull' });
  });

  it('leaves out an attempt that is finished while it is written', async () => {
    const sourceApp = await launchAppWithProfile();
    await writeCharacter(sourceApp, '火');
    const { createFile: createTemporaryFile } = sourceApp.fileStore;
    sourceApp.fileStore.createFile = (name) =>
      writeCharacter(sourceApp, '水').then(() => createTemporaryFile(name));
    const app = await launchApp();

    await restoreFile(app, createFile(await createBackupText(sourceApp)));

    expect(app.select(selectCompletedCount)).toBe(1);
  });

  it('counts an unreadable log page as skipped and keeps the others', async () => {
    const sourceApp = await launchAppWithProfile();
    for (let count = 0; count < ATTEMPTS_PER_PAGE + 2; count++) await writeCharacter(sourceApp, '火');
    await sourceApp.flush();
    await sourceApp.storage.setItem(
      listProfileKeys(sourceApp.storage).find((key) => key.endsWith('/attempts/0')),
      '{',
    );
    const app = await launchApp();

    const { skippedCount } = await sourceApp.dispatch(createBackup(ignoreProgress));
    await restoreFile(app, createFile(await createBackupText(sourceApp)));

    expect([skippedCount, app.select(selectCompletedCount)]).toEqual([1, 2]);
  });
});
