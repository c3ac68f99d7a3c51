import type { KeyValueStorage } from '../services/appServices';
import { createTaskQueue } from './taskQueue';

export interface WriteQueue {
  enqueue(key: string, value: string): void;
  /** The newest value of `key` that has not reached storage. */
  getPendingValue(key: string): string | undefined;
  /** Resolves to true once every write has reached storage, or to false when one has failed. */
  flush(): Promise<boolean>;
}

/**
 * Writes strictly in order, so that after a kill storage holds a prefix of the writes. A failed write blocks
 * those behind it, and is tried again on the next `enqueue` or `flush`.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailureChange: (hasFailed: boolean) => void,
): WriteQueue {
  const pendingWrites: { key: string; value: string }[] = [];
  const runInOrder = createTaskQueue();
  let hasFailed = false;

  async function writePending(): Promise<boolean> {
    try {
      while (pendingWrites.length > 0) {
        await storage.setItem(pendingWrites[0].key, pendingWrites[0].value);
        pendingWrites.shift();
      }
      return true;
    } catch {
      return false;
    }
  }

  function flush(): Promise<boolean> {
    return runInOrder(async () => {
      const isComplete = await writePending();
      if (hasFailed === isComplete) {
        hasFailed = !isComplete;
        onFailureChange(hasFailed);
      }
      return isComplete;
    });
  }

  return {
    enqueue(key, value) {
      pendingWrites.push({ key, value });
      void flush();
    },
    getPendingValue: (key) => pendingWrites.filter((write) => write.key === key).pop()?.value,
    flush,
  };
}
