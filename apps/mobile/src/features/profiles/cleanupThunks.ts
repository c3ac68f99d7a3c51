import { DEVICE_OWNER_ID, getOwnerPrefix } from '../../store/storageKeys';
import { unloadOwner } from '../../store/table';
import type { AppThunk } from '../appState/appThunk';
import type { RootState } from '../appState/rootReducer';
import { cleanupTable } from './cleanupSlice';
import { getHistoryId } from './profileSchema';
import { profilesTable, selectProfiles } from './profilesSlice';

/** Removes the keys of `ownerId`, then its marker. After a failure the marker stays, for `resumeCleanup`. */
export function removeOwnerKeys(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      await storage.removeKeys(getOwnerPrefix(ownerId));
    } catch {
      return;
    }
    dispatch(cleanupTable.removeRows(DEVICE_OWNER_ID, [ownerId]));
  };
}

/** Stores the state first, because until then a kill would bring the reference to `ownerId` back. */
function removeUnreferencedOwner(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, saveState }) => {
    if (!(await saveState())) await storage.releaseReserve();
    if (!(await saveState())) return;
    await dispatch(removeOwnerKeys(ownerId));
    await storage.allocateReserve();
  };
}

/** Marks and unloads `ownerId`. The caller drops the profile's reference to it in the same tick. */
export function discardOwner(ownerId: string): AppThunk {
  return (dispatch, _getState, { tableStorage, runMaintenanceTask }) => {
    dispatch(cleanupTable.putRows(DEVICE_OWNER_ID, [{ ownerId }]));
    tableStorage.close(ownerId);
    dispatch(unloadOwner(ownerId));
    void runMaintenanceTask(() => dispatch(removeUnreferencedOwner(ownerId)));
  };
}

function isReferenced(state: RootState, ownerId: string): boolean {
  return selectProfiles(state).some((profile) => ownerId === profile.id || ownerId === getHistoryId(profile));
}

/** Finishes the removals that a kill or a storage failure interrupted. */
export function resumeCleanup(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tableStorage, runMaintenanceTask }) =>
    runMaintenanceTask(async () => {
      // An unreadable page may hold a profile that refers to a marked owner.
      if (!tableStorage.isComplete(profilesTable, DEVICE_OWNER_ID)) return;
      for (const ownerId of Object.keys(cleanupTable.getRows(getState().cleanup, DEVICE_OWNER_ID))) {
        if (isReferenced(getState(), ownerId)) dispatch(cleanupTable.removeRows(DEVICE_OWNER_ID, [ownerId]));
        else await dispatch(removeUnreferencedOwner(ownerId));
      }
    });
}
