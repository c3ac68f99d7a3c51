import { z } from 'zod';
import { compileLazily } from '../../store/fieldSchemas';
import type { GuardedStorage, ReadResult } from '../../store/guardedStorage';
import { getStorageKey, getTablePrefix } from '../../store/storageKeys';
import { createValueParser, serializeValue, sliceRowsJson } from '../../store/storedValue';
import type { StorageWrite } from '../../store/tablePages';
import { attemptRecordSchema, type AttemptRecord } from './attempt';

const LOG_NAME = 'attempts';
/**
 * A key for each attempt would not scale on iOS, where AsyncStorage rewrites one manifest that holds every key
 * and every value of up to 1,024 characters.
 */
export const ATTEMPTS_PER_PAGE = 32;

const parseAttemptPage = createValueParser(compileLazily(z.array(attemptRecordSchema)));

export function getLogPageIndex(attemptNumber: number): number {
  return Math.floor((attemptNumber - 1) / ATTEMPTS_PER_PAGE);
}

export function getLastNumberOfPage(pageIndex: number): number {
  return (pageIndex + 1) * ATTEMPTS_PER_PAGE;
}

/** The records of one page, in order. Their numbers may have gaps. */
export function readLogPage(
  storage: GuardedStorage,
  historyId: string,
  pageIndex: number,
): Promise<ReadResult<AttemptRecord[]>> {
  return storage.read(getStorageKey(historyId, LOG_NAME, pageIndex), parseAttemptPage);
}

/** As `readLogPage`, with the stored JSON of the records, which a backup copies without serialising them. */
export function readLogPageJson(
  storage: GuardedStorage,
  historyId: string,
  pageIndex: number,
): Promise<ReadResult<{ records: AttemptRecord[]; json: string }>> {
  return storage.read(getStorageKey(historyId, LOG_NAME, pageIndex), (text) => ({
    records: parseAttemptPage(text),
    json: sliceRowsJson(text),
  }));
}

export function isOnSamePage(records: readonly AttemptRecord[], attemptNumber: number): boolean {
  return records.length > 0 && getLogPageIndex(records[0].number) === getLogPageIndex(attemptNumber);
}

/** `records` must be all the records of one page, and at least one. */
export function createLogPageWrite(historyId: string, records: readonly AttemptRecord[]): StorageWrite {
  return [getStorageKey(historyId, LOG_NAME, getLogPageIndex(records[0].number)), serializeValue(records)];
}

/** -1 when there is no page. It lists every key, so it serves only when the stored progress is unreadable. */
export async function findLastLogPageIndex(storage: GuardedStorage, historyId: string): Promise<number> {
  const prefix = getTablePrefix(historyId, LOG_NAME);
  const keys = await storage.listKeys(prefix);
  return keys.reduce((lastIndex, key) => Math.max(lastIndex, Number(key.slice(prefix.length))), -1);
}
