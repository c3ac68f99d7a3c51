import type { AppThunk } from '../appState/appThunk';
import { openHistory } from '../history/historyUpdates';
import { progressTable } from '../history/progressSlice';
import { settingsTable } from '../settings/settingsSlice';
import { sheetsTable } from '../sheets/sheetsSlice';
import { wordListsTable } from '../wordLists/wordListsSlice';
import { getHistoryId, type Profile } from './profileSchema';
import { selectActiveProfile } from './profilesSlice';

/** Loads the tables that the first screen needs, whose size does not depend on the history. */
export function loadLaunchTables(profile: Profile): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { tableStorage }) => {
    await Promise.all([
      tableStorage.open([settingsTable], profile.id),
      tableStorage.open([progressTable], getHistoryId(profile)),
    ]);
  };
}

/** Loads every table of `profile`. Must run as a history task. Resolves to false when storage is unavailable. */
export function loadProfile(profile: Profile): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { tableStorage }) => {
    const results = await Promise.all([
      tableStorage.open([settingsTable, wordListsTable, sheetsTable], profile.id),
      dispatch(openHistory(profile)),
    ]);
    return results.every(Boolean);
  };
}

/** Must follow every change that can make another profile or history the active one. */
export function loadActiveProfile(): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage, runHistoryTask, runMaintenanceTask }) =>
    runHistoryTask(async () => {
      const profile = selectActiveProfile(getState());
      if (profile && (await dispatch(loadProfile(profile)))) {
        void runMaintenanceTask(() => storage.allocateReserve());
      }
    });
}
