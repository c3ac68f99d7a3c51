import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnreadableKey } from '../../store/guardedStorage';
import { getTableName } from '../../store/storageKeys';
import type { RootState } from '../appState/rootReducer';

/** A part of the stored data as the user knows it. */
export type StoragePart =
  'profiles' | 'settings' | 'history' | 'favorites' | 'tests' | 'wordLists' | 'sheets' | 'definitions';

export interface StorageHealth {
  /** These parts show defaults or lack rows. Their stored values are preserved, and new work is still saved. */
  unreadableParts: StoragePart[];
  /** The unreadable parts that have an invalid value, as opposed to a failed read. */
  corruptParts: StoragePart[];
  /** Storage could neither read nor list its keys, so changes wait in memory until it can. */
  isUnavailable: boolean;
  /** Some changes exist only in memory until a write succeeds. */
  hasFailedWrite: boolean;
  isRetrying: boolean;
}

const PARTS_BY_TABLE_NAME: Record<string, StoragePart> = {
  cleanup: 'profiles',
  profiles: 'profiles',
  preferences: 'settings',
  settings: 'settings',
  attempts: 'history',
  startedAttempts: 'history',
  characterTotals: 'history',
  progress: 'history',
  favorites: 'favorites',
  tests: 'tests',
  wordLists: 'wordLists',
  sheets: 'sheets',
  definitions: 'definitions',
};

const initialState: StorageHealth = {
  unreadableParts: [],
  corruptParts: [],
  isUnavailable: false,
  hasFailedWrite: false,
  isRetrying: false,
};

function listParts(keys: readonly UnreadableKey[]): StoragePart[] {
  return [...new Set(keys.map(({ key }) => PARTS_BY_TABLE_NAME[getTableName(key)]))];
}

const slice = createSlice({
  name: 'storageHealth',
  initialState,
  reducers: {
    setUnreadableKeys(state, { payload: keys }: PayloadAction<UnreadableKey[]>) {
      state.unreadableParts = listParts(keys);
      state.corruptParts = listParts(keys.filter(({ isCorrupt }) => isCorrupt));
    },
    setUnavailable(state, { payload }: PayloadAction<boolean>) {
      state.isUnavailable = payload;
    },
    setWriteFailure(state, { payload }: PayloadAction<boolean>) {
      state.hasFailedWrite = payload;
    },
    setRetrying(state, { payload }: PayloadAction<boolean>) {
      state.isRetrying = payload;
    },
  },
});

export const storageHealthReducer = slice.reducer;
export const { setUnreadableKeys, setUnavailable, setWriteFailure, setRetrying } = slice.actions;

export function selectStorageHealth(state: RootState): StorageHealth {
  return state.storageHealth;
}
