import { createBackup } from '../../src/features/backup/createBackup';
import { inspectBackup } from '../../src/features/backup/inspectBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { createReadableFile } from '../fakes/memoryFiles';

export const ignoreProgress = () => undefined;

export async function createBackupText(app, onProgress = ignoreProgress) {
  const { uri } = await app.dispatch(createBackup(onProgress));
  return new TextDecoder().decode(app.fileStore.files.get(uri).bytes);
}

export function createFile(text, name = 'backup.json') {
  return createReadableFile(name, new TextEncoder().encode(text));
}

export async function restoreFile(app, file, onProgress = ignoreProgress) {
  const summary = await app.dispatch(inspectBackup(file, ignoreProgress));
  await app.dispatch(restoreBackup(file, summary, onProgress));
  await app.flush();
}

export function listProfileKeys(storage) {
  return [...storage.values.keys()].filter((key) => !key.startsWith('inkgrid/device/'));
}
