import type { KeyValueStorage } from '../services/appServices';
import { getQuarantineKey, RESERVE_KEY } from './storageKeys';
import { serializeValue, type ValueParser } from './storedValue';
import { createWriteQueue } from './writeQueue';

export const READ_TIMEOUT_MS = 3000;
/** Listing thousands of keys takes longer than reading one. */
const LIST_TIMEOUT_MS = 10_000;
const REMOVAL_BATCH_SIZE = 64;
/** Room for a cleanup marker and for the writes queued ahead of it. */
const RESERVE_LENGTH = 256 * 1024;

export type ReadResult<Data> = { status: 'ok'; data: Data } | { status: 'absent' } | { status: 'unreadable' };

export interface UnreadableKey {
  key: string;
  /** Storage returned the value, but it is invalid. */
  isCorrupt: boolean;
}

export interface StorageListener {
  onUnreadableKeysChange(keys: UnreadableKey[]): void;
  onWriteFailureChange(hasFailed: boolean): void;
}

export interface GuardedStorage {
  /** Rejects only when storage cannot even tell whether `key` exists. */
  read<Data>(key: string, parseValue: ValueParser<Data>): Promise<ReadResult<Data>>;
  /** Reads again each unreadable key that satisfies `predicate`, to update the listener. */
  recheckKeys(predicate: (key: string) => boolean): Promise<void>;
  /** Copies each corrupt value to a quarantine key, then replaces it with an empty page. */
  quarantineCorruptValues(timestamp: number): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  enqueueWrite(key: string, value: string): void;
  flushWrites(): Promise<boolean>;
  removeKeys(prefix: string): Promise<void>;
  /** Stores filler under `RESERVE_KEY`, if it is absent and there is room. Never rejects. */
  allocateReserve(): Promise<void>;
  /** Never rejects: a failure shows in the write that needed the room. */
  releaseReserve(): Promise<void>;
}

function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`storage timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function isValid(text: string, parseValue: ValueParser<unknown>): boolean {
  try {
    parseValue(text);
    return true;
  } catch {
    return false;
  }
}

/** Adds timeouts, validation and ordered writes to `storage`, and reports its failures to `listener`. */
export function createGuardedStorage(storage: KeyValueStorage, listener: StorageListener): GuardedStorage {
  const writeQueue = createWriteQueue(storage, listener.onWriteFailureChange);
  const unreadableKeys = new Map<string, UnreadableKey & { parseValue: ValueParser<unknown> }>();
  let keyListing: Promise<readonly string[]> | null = null;

  function listAllKeys(): Promise<readonly string[]> {
    return rejectAfterTimeout(storage.getAllKeys(), LIST_TIMEOUT_MS);
  }

  /** Reads that fail together share one listing. */
  async function hasKey(key: string): Promise<boolean> {
    keyListing ??= listAllKeys().finally(() => (keyListing = null));
    return (await keyListing).includes(key);
  }

  function reportUnreadableKeys(): void {
    listener.onUnreadableKeysChange(
      [...unreadableKeys.values()].map(({ key, isCorrupt }) => ({ key, isCorrupt })),
    );
  }

  function markUnreadable(key: string, isCorrupt: boolean, parseValue: ValueParser<unknown>): void {
    if (unreadableKeys.get(key)?.isCorrupt === isCorrupt) return;
    unreadableKeys.set(key, { key, isCorrupt, parseValue });
    reportUnreadableKeys();
  }

  function clearUnreadable(key: string): void {
    if (unreadableKeys.delete(key)) reportUnreadableKeys();
  }

  async function readText(key: string): Promise<string | null> {
    return writeQueue.getPendingValue(key) ?? rejectAfterTimeout(storage.getItem(key), READ_TIMEOUT_MS);
  }

  async function read<Data>(key: string, parseValue: ValueParser<Data>): Promise<ReadResult<Data>> {
    let text: string | null = null;
    try {
      text = await readText(key);
      const result: ReadResult<Data> =
        text === null ? { status: 'absent' } : { status: 'ok', data: parseValue(text) };
      clearUnreadable(key);
      return result;
    } catch {
      markUnreadable(key, text !== null, parseValue);
      if (text !== null || (await hasKey(key))) return { status: 'unreadable' };
      clearUnreadable(key);
      return { status: 'absent' };
    }
  }

  async function listKeys(prefix: string): Promise<string[]> {
    return (await listAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    read,
    listKeys,
    enqueueWrite: writeQueue.enqueue,
    flushWrites: writeQueue.flush,
    async recheckKeys(predicate) {
      const entries = [...unreadableKeys.values()].filter(({ key }) => predicate(key));
      await Promise.allSettled(entries.map(({ key, parseValue }) => read(key, parseValue)));
    },
    async quarantineCorruptValues(timestamp) {
      for (const { key, parseValue } of [...unreadableKeys.values()].filter(({ isCorrupt }) => isCorrupt)) {
        const text = await readText(key).catch(() => null);
        // The key may have been rewritten since it was found corrupt.
        if (text === null || isValid(text, parseValue)) continue;
        writeQueue.enqueue(getQuarantineKey(key, timestamp), text);
        writeQueue.enqueue(key, serializeValue([]));
      }
    },
    async removeKeys(prefix) {
      const keys = await listKeys(prefix);
      for (let start = 0; start < keys.length; start += REMOVAL_BATCH_SIZE) {
        await Promise.all(
          keys.slice(start, start + REMOVAL_BATCH_SIZE).map((key) => storage.removeItem(key)),
        );
      }
      [...unreadableKeys.keys()].filter((key) => key.startsWith(prefix)).forEach(clearUnreadable);
    },
    async allocateReserve() {
      const isAbsent = await readText(RESERVE_KEY).then(
        (text) => text === null,
        () => false,
      );
      if (isAbsent) await storage.setItem(RESERVE_KEY, ' '.repeat(RESERVE_LENGTH)).catch(() => undefined);
    },
    releaseReserve: () => storage.removeItem(RESERVE_KEY).catch(() => undefined),
  };
}
