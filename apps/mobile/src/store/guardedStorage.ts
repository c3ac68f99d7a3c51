import type { KeyValueStorage } from '../services/appServices';
import type { ValueParser } from './storedValue';
import { createWriteQueue } from './writeQueue';

export const READ_TIMEOUT_MS = 3000;
/** Listing thousands of keys takes longer than reading one. */
const LIST_TIMEOUT_MS = 10_000;
const REMOVAL_BATCH_SIZE = 64;

export type ReadResult<Data> = { status: 'ok'; data: Data } | { status: 'absent' } | { status: 'unreadable' };

export interface StorageListener {
  onUnreadableKeysChange(keys: string[]): void;
  onWriteFailureChange(hasFailed: boolean): void;
}

export interface GuardedStorage {
  /** Rejects only when storage cannot even tell whether `key` exists. */
  read<Data>(key: string, parseValue: ValueParser<Data>): Promise<ReadResult<Data>>;
  /** Reads again each unreadable key that satisfies `predicate`, to update the listener. */
  recheckKeys(predicate: (key: string) => boolean): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  enqueueWrite(key: string, value: string): void;
  flushWrites(): Promise<boolean>;
  removeKeys(prefix: string): Promise<void>;
}

function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`storage timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Adds timeouts, validation and ordered writes to `storage`, and reports its failures to `listener`. */
export function createGuardedStorage(storage: KeyValueStorage, listener: StorageListener): GuardedStorage {
  const writeQueue = createWriteQueue(storage, listener.onWriteFailureChange);
  const unreadableKeys = new Map<string, ValueParser<unknown>>();
  let keyListing: Promise<readonly string[]> | null = null;

  function listAllKeys(): Promise<readonly string[]> {
    return rejectAfterTimeout(storage.getAllKeys(), LIST_TIMEOUT_MS);
  }

  /** Reads that fail together share one listing. */
  async function hasKey(key: string): Promise<boolean> {
    keyListing ??= listAllKeys().finally(() => (keyListing = null));
    return (await keyListing).includes(key);
  }

  function markUnreadable(key: string, parseValue: ValueParser<unknown>): void {
    if (unreadableKeys.has(key)) return;
    unreadableKeys.set(key, parseValue);
    listener.onUnreadableKeysChange([...unreadableKeys.keys()]);
  }

  function clearUnreadable(key: string): void {
    if (unreadableKeys.delete(key)) listener.onUnreadableKeysChange([...unreadableKeys.keys()]);
  }

  async function read<Data>(key: string, parseValue: ValueParser<Data>): Promise<ReadResult<Data>> {
    let text: string | null = null;
    try {
      text =
        writeQueue.getPendingValue(key) ?? (await rejectAfterTimeout(storage.getItem(key), READ_TIMEOUT_MS));
      const result: ReadResult<Data> =
        text === null ? { status: 'absent' } : { status: 'ok', data: parseValue(text) };
      clearUnreadable(key);
      return result;
    } catch {
      markUnreadable(key, parseValue);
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
      const entries = [...unreadableKeys].filter(([key]) => predicate(key));
      await Promise.allSettled(entries.map(([key, parseValue]) => read(key, parseValue)));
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
  };
}
