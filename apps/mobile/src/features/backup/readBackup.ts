import { JSONParser } from '@streamparser/json';
import type { ReadableFile } from '../../services/appServices';
import { attributeFailure, BackupError } from './backupError';
import { MAX_BACKUP_BYTES, type BackupEntry, type ProgressListener } from './backupFormat';
import { BackupValidator } from './backupValidator';

const CHUNK_BYTES = 128 * 1024;
/** Bounds the parser's memory, and ends the reading of a large foreign file early. */
const MAX_ENTRY_BYTES = 1024 * 1024;
const FIELD_PATHS = ['$.format', '$.version', '$.createdAt', '$.entryCount'];

/** File reads are synchronous on a phone, so only a timer lets the screen show progress. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Parses chunks of a backup into validated entries. */
function createEntryParser(validator: BackupValidator): {
  parseChunk(bytes: Uint8Array): BackupEntry[];
  isEnded(): boolean;
} {
  const parser = new JSONParser({ paths: [...FIELD_PATHS, '$.entries.*'], keepStack: false });
  let entries: BackupEntry[] = [];
  let bytesSinceValue = 0;
  parser.onValue = ({ key, value, stack }) => {
    bytesSinceValue = 0;
    if (stack.length === 1) return validator.addField(String(key), value);
    const entry = validator.addEntry(value);
    if (entry) entries.push(entry);
  };
  return {
    parseChunk(bytes) {
      entries = [];
      bytesSinceValue += bytes.length;
      try {
        if (bytesSinceValue > MAX_ENTRY_BYTES)
          throw new RangeError(`a value exceeds ${MAX_ENTRY_BYTES} bytes`);
        parser.write(bytes);
      } catch (cause) {
        throw cause instanceof BackupError
          ? cause
          : new BackupError(validator.syntaxErrorReason, String(cause), { cause });
      }
      return entries;
    },
    isEnded: () => parser.isEnded,
  };
}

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
  const parser = createEntryParser(validator);
  for (let offset = 0; offset < file.byteLength; offset += CHUNK_BYTES) {
    if (offset > 0) await yieldToEventLoop();
    const length = Math.min(CHUNK_BYTES, file.byteLength - offset);
    const bytes = await attributeFailure('unreadableFile', file.readBytes(offset, length));
    await onEntries(parser.parseChunk(bytes));
    onProgress((offset + length) / file.byteLength);
  }
  if (!parser.isEnded())
    throw new BackupError('truncated', `the JSON is incomplete after ${file.byteLength} bytes`);
  return validator.finish();
}
