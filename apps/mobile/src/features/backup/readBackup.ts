import type { ReadableFile } from '../../services/appServices';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { attributeFailure, BackupError } from './backupError';
import { MAX_BACKUP_BYTES, type BackupEntry, type ProgressListener } from './backupFormat';
import { BackupParser } from './backupParser';
import { BackupValidator } from './backupValidator';

export const CHUNK_BYTES = 128 * 1024;

/**
 * Streams the entries of `file` to `onEntries`, one chunk at a time. Resolves to the backup's `createdAt`
 * when the whole file is valid, and otherwise rejects with a `BackupError`.
 */
export async function readBackup(
  file: ReadableFile,
  onEntries: (entries: BackupEntry[]) => void | Promise<void>,
  onProgress: ProgressListener,
): Promise<number> {
  if (file.byteLength > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteLength ${file.byteLength} exceeds ${MAX_BACKUP_BYTES}`);
  }
  const validator = new BackupValidator();
  const parser = new BackupParser(validator);
  for (let offset = 0; offset < file.byteLength; offset += CHUNK_BYTES) {
    // File reads are synchronous on a phone, so the screen could not otherwise show progress.
    if (offset > 0) await yieldToEventLoop();
    const length = Math.min(CHUNK_BYTES, file.byteLength - offset);
    const bytes = await attributeFailure('unreadableFile', file.readBytes(offset, length));
    await onEntries(parser.parseChunk(bytes, offset + length === file.byteLength));
    onProgress((offset + length) / file.byteLength);
  }
  if (!parser.isEnded)
    throw new BackupError('truncated', `the JSON is incomplete after ${file.byteLength} bytes`);
  return validator.finish();
}
