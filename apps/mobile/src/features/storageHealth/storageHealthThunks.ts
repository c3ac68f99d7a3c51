import type { AppThunk } from '../appState/appThunk';
import { resumeCleanup } from '../profiles/cleanupThunks';
import { loadActiveProfile } from '../profiles/profileLoading';
import { selectStorageHealth, setRetrying } from './storageHealthSlice';

/** Repeats the failed reads and writes. Resolves to true when none fails any more. */
export function retryStorage(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { tableStorage, runHistoryTask, saveState }) => {
    dispatch(setRetrying(true));
    await runHistoryTask(() => tableStorage.retryReads());
    await dispatch(loadActiveProfile());
    await saveState();
    void dispatch(resumeCleanup());
    dispatch(setRetrying(false));
    const { unreadableParts, hasFailedWrite } = selectStorageHealth(getState());
    return unreadableParts.length === 0 && !hasFailedWrite;
  };
}
