import type { AppThunk } from '../appState/appThunk';
import { resumeCleanup } from '../profiles/cleanupThunks';
import { loadProfile } from '../profiles/profileLoading';
import { getHistoryId } from '../profiles/profileSchema';
import { selectActiveProfile, selectProfiles } from '../profiles/profilesSlice';
import { selectStorageHealth, setRetrying, setUnavailable } from './storageHealthSlice';

/** Repeats the failed reads, and records the attempts that were deferred meanwhile. */
export function retryReads(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tableStorage, deferredAttempts, runHistoryTask }) =>
    runHistoryTask(async () => {
      const results = [await tableStorage.retryReads()];
      const deferredHistoryIds = [...deferredAttempts.values()].map(({ historyId }) => historyId);
      for (const profile of selectProfiles(getState())) {
        const isNeeded =
          profile === selectActiveProfile(getState()) || deferredHistoryIds.includes(getHistoryId(profile));
        if (isNeeded) results.push(await dispatch(loadProfile(profile)));
      }
      dispatch(setUnavailable(results.includes(false)));
    });
}

/** Repeats the failed reads and writes. Resolves to true when none fails any more. */
export function retryStorage(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { saveState }) => {
    dispatch(setRetrying(true));
    await dispatch(retryReads());
    await saveState();
    void dispatch(resumeCleanup());
    dispatch(setRetrying(false));
    const { unreadableParts, isUnavailable, hasFailedWrite } = selectStorageHealth(getState());
    return unreadableParts.length === 0 && !isUnavailable && !hasFailedWrite;
  };
}

/**
 * Accepts the loss of the `corruptParts`: their values move to quarantine keys, and are no longer reported.
 * A value whose read fails cannot be copied, so it stays. Resolves as `retryStorage` does.
 */
export function quarantineCorruptValues(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { clock, storage, enqueueStateWrites, runHistoryTask }) => {
    await runHistoryTask(() => {
      // Without the row that took over from a corrupt progress, a launch would replay the whole log.
      enqueueStateWrites();
      return storage.quarantineCorruptValues(clock.now());
    });
    return dispatch(retryStorage());
  };
}
