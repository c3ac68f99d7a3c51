import type { GuardedStorage, ReadResult } from '../../store/guardedStorage';
import { getStorageKey, getTablePrefix } from '../../store/storageKeys';
import { createValueParser } from '../../store/storedValue';
import { attemptRecordSchema, type AttemptRecord } from './attempt';

const LOG_NAME = 'attempts';
const parseAttemptRecord = createValueParser(attemptRecordSchema);

/** Each finished attempt has its own key, which is written once. */
export function getAttemptKey(historyId: string, attemptNumber: number): string {
  return getStorageKey(historyId, LOG_NAME, attemptNumber);
}

export function readAttemptRecord(
  storage: GuardedStorage,
  historyId: string,
  attemptNumber: number,
): Promise<ReadResult<AttemptRecord>> {
  return storage.read(getAttemptKey(historyId, attemptNumber), parseAttemptRecord);
}

/** Lists every key in storage, so it serves only when the stored `attemptCount` is unreadable. */
export async function findLastAttemptNumber(storage: GuardedStorage, historyId: string): Promise<number> {
  const prefix = getTablePrefix(historyId, LOG_NAME);
  const keys = await storage.listKeys(prefix);
  return keys.reduce((lastNumber, key) => Math.max(lastNumber, Number(key.slice(prefix.length))), 0);
}
