import type { KeyValueStorage } from '../../src/services/appServices';

/** Android's cursor window: a larger row can be written but never read. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;
/** The database size that the config plugin sets. */
const DATABASE_BYTES = 512 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  /** Change this only through `setItem` and `removeItem`, which account for the size. */
  readonly values: ReadonlyMap<string, string>;
  /** Reading one of these keys rejects, or never settles. */
  readonly readFaults: Map<string, 'reject' | 'hang'>;
  /** A write that would exceed this total rejects, as on a full disk. */
  capacityBytes: number;
  readonly usedBytes: number;
}

const encoder = new TextEncoder();

function countUtf8Bytes(text: string): number {
  return encoder.encode(text).length;
}

/** AsyncStorage with the row and database limits that it has on Android. */
export function createMemoryStorage(entries: Iterable<readonly [string, string]> = []): MemoryStorage {
  const values = new Map<string, string>();
  const rowBytes = new Map<string, number>();
  let usedBytes = 0;

  function writeRow(key: string, value: string, capacityBytes: number): void {
    const byteCount = countUtf8Bytes(key + value);
    const nextUsedBytes = usedBytes - (rowBytes.get(key) ?? 0) + byteCount;
    if (nextUsedBytes > capacityBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    values.set(key, value);
    rowBytes.set(key, byteCount);
    usedBytes = nextUsedBytes;
  }

  for (const [key, value] of entries) writeRow(key, value, DATABASE_BYTES);

  const storage: MemoryStorage = {
    values,
    readFaults: new Map(),
    capacityBytes: DATABASE_BYTES,
    get usedBytes() {
      return usedBytes;
    },
    async getItem(key) {
      const fault = storage.readFaults.get(key);
      if (fault === 'hang') return new Promise(() => undefined);
      if (fault === 'reject') throw new Error(`disk I/O error reading key ${key}`);
      if ((rowBytes.get(key) ?? 0) > MAX_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => writeRow(key, value, storage.capacityBytes),
    async removeItem(key) {
      usedBytes -= rowBytes.get(key) ?? 0;
      values.delete(key);
      rowBytes.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
