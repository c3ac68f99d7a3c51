import { createMemoryStorage } from '../fakes/memoryStorage';

/** Records the writes and removals of `storage` from now on, to rebuild what a kill after any of them leaves. */
export function recordStorage(storage) {
  const initialValues = new Map(storage.values);
  const operations = [];
  const { setItem, removeItem } = storage;
  storage.setItem = (key, value) => setItem(key, value).then(() => void operations.push([key, value]));
  storage.removeItem = (key) => removeItem(key).then(() => void operations.push([key, null]));
  return {
    operations,
    createStorageAfter(operationCount) {
      const values = new Map(initialValues);
      for (const [key, value] of operations.slice(0, operationCount)) {
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
      return createMemoryStorage(values);
    },
  };
}
