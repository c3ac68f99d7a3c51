import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createGuardedStorage } from '../../store/guardedStorage';
import { persistTables } from '../../store/persistTables';
import { DEVICE_OWNER_ID } from '../../store/storageKeys';
import { TableStorage } from '../../store/tableStorage';
import { createTaskQueue } from '../../store/taskQueue';
import { definitionsTable } from '../definitions/definitionsSlice';
import { resumeCleanup } from '../profiles/cleanupThunks';
import { cleanupTable } from '../profiles/cleanupSlice';
import { loadActiveProfile, loadLaunchTables } from '../profiles/profileLoading';
import { profilesTable, selectActiveProfile } from '../profiles/profilesSlice';
import { preferencesTable } from '../settings/preferencesSlice';
import {
  selectStorageHealth,
  setUnavailable,
  setUnreadableKeys,
  setWriteFailure,
} from '../storageHealth/storageHealthSlice';
import { retryReads } from '../storageHealth/storageHealthThunks';
import type { StoreServices, ThunkContext } from './appThunk';
import { PERSISTED_TABLES, rootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export interface AppStore {
  store: { dispatch: AppDispatch } & Store<RootState>;
  /**
   * Resolves once the profiles and the active profile's settings and progress are in the state, and never
   * rejects. The tables that grow with use load right after, so that launch time does not depend on them.
   */
  launch: Promise<void>;
  /** Waits for pending loads, attempts and writes. Resolves to false when a write has failed. */
  flush(): Promise<boolean>;
}

const DEVICE_LAUNCH_TABLES = [cleanupTable, profilesTable, preferencesTable];

export function createAppStore(services: StoreServices): AppStore {
  const storage = createGuardedStorage(services.keyValueStorage, {
    onUnreadableKeysChange: (keys) => store.dispatch(setUnreadableKeys(keys)),
    onWriteFailureChange: (hasFailed) => store.dispatch(setWriteFailure(hasFailed)),
  });
  const tableStorage = new TableStorage(
    storage,
    PERSISTED_TABLES,
    (action) => store.dispatch(action),
    () => store.dispatch(setUnavailable(true)),
  );
  const context: ThunkContext = {
    ...services,
    storage,
    tableStorage,
    enqueueStateWrites: () => void persistor.flush(),
    saveState: () => {
      context.enqueueStateWrites();
      return storage.flushWrites();
    },
    runHistoryTask: createTaskQueue(),
    runMaintenanceTask: createTaskQueue(),
    lastLogPages: new Map(),
    deferredAttempts: new Map(),
  };
  const store: AppStore['store'] = configureStore({
    reducer: persistTables(rootReducer, tableStorage, PERSISTED_TABLES, DEVICE_LAUNCH_TABLES),
    // Both checks walk the whole state on each action; every row is validated when it is put.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let onRehydrated: () => void;
  const rehydration = new Promise<void>((resolve) => (onRehydrated = resolve));
  const persistor = persistStore(store, null, () => onRehydrated());

  const launch = rehydration.then(async () => {
    const profile = selectActiveProfile(store.getState());
    if (profile) await store.dispatch(loadLaunchTables(profile));
  });
  const backgroundLoad = launch.then(async () => {
    void store.dispatch(resumeCleanup());
    await Promise.all([
      store.dispatch(loadActiveProfile()),
      tableStorage.open([definitionsTable], DEVICE_OWNER_ID),
    ]);
  });

  async function flush(): Promise<boolean> {
    await launch;
    // The app may be suspended at any moment, so what is already in the state does not wait for a slow read.
    context.enqueueStateWrites();
    await backgroundLoad;
    await context.runHistoryTask(() => undefined);
    if (selectStorageHealth(store.getState()).isUnavailable) await store.dispatch(retryReads());
    await context.saveState();
    await context.runMaintenanceTask(() => undefined);
    return context.saveState();
  }

  return { store, launch, flush };
}
