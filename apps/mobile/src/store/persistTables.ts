import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { Table } from './table';
import type { PersistedState, TableStorage } from './tableStorage';

/** Persists `tables` through redux-persist, with `tableStorage` as its engine. It rehydrates `launchTables`. */
export function persistTables<State>(
  reducer: Reducer<State>,
  tableStorage: TableStorage,
  tables: readonly Table<unknown>[],
  launchTables: readonly Table<unknown>[],
): Reducer<State> {
  // The typings of redux-persist omit its `deserialize` option.
  const config: PersistConfig<State> & { deserialize: boolean } = {
    key: 'tables',
    whitelist: tables.map((table) => table.name),
    // The engine compares rows by reference, and serialises only the pages that changed.
    serialize: false,
    deserialize: false,
    // On its own timeout, redux-persist would write the defaults over the stored state.
    timeout: 0,
    storage: {
      getItem: () => tableStorage.readDeviceState(launchTables),
      setItem: async (_key, state: PersistedState) => tableStorage.saveState(state),
      removeItem: () => Promise.reject(new Error('purge is unsupported; delete the profiles instead')),
    },
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
