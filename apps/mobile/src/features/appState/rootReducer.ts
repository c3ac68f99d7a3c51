import { combineReducers } from '@reduxjs/toolkit';
import type { Table } from '../../store/table';
import { definitionsTable } from '../definitions/definitionsSlice';
import { favoritesTable } from '../favorites/favoritesSlice';
import { characterTotalsTable } from '../history/characterTotalsSlice';
import { progressTable } from '../history/progressSlice';
import { startedAttemptsTable } from '../history/startedAttemptsSlice';
import { cleanupTable } from '../profiles/cleanupSlice';
import { profilesTable } from '../profiles/profilesSlice';
import { preferencesTable } from '../settings/preferencesSlice';
import { settingsTable } from '../settings/settingsSlice';
import { sheetsTable } from '../sheets/sheetsSlice';
import { storageHealthReducer } from '../storageHealth/storageHealthSlice';
import { testsTable } from '../tests/testsSlice';
import { wordListsTable } from '../wordLists/wordListsSlice';

export const rootReducer = combineReducers({
  cleanup: cleanupTable.reducer,
  profiles: profilesTable.reducer,
  preferences: preferencesTable.reducer,
  definitions: definitionsTable.reducer,
  settings: settingsTable.reducer,
  wordLists: wordListsTable.reducer,
  sheets: sheetsTable.reducer,
  favorites: favoritesTable.reducer,
  tests: testsTable.reducer,
  characterTotals: characterTotalsTable.reducer,
  startedAttempts: startedAttemptsTable.reducer,
  progress: progressTable.reducer,
  storageHealth: storageHealthReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/**
 * In write order. A cleanup marker precedes the profile change that it guards. Progress is last, because
 * its `lastAttemptNumber` declares that every other table includes that attempt.
 */
export const PERSISTED_TABLES: readonly Table<unknown>[] = [
  cleanupTable,
  profilesTable,
  preferencesTable,
  definitionsTable,
  settingsTable,
  wordListsTable,
  sheetsTable,
  favoritesTable,
  testsTable,
  characterTotalsTable,
  startedAttemptsTable,
  progressTable,
];
