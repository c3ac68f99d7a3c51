import type { KeyValueStorage, ReadableFile } from '../../services/appServices';
import { DEVICE_OWNER_ID } from '../../store/storageKeys';
import type { StorageWrite } from '../../store/tablePages';
import type { AppThunk } from '../appState/appThunk';
import { cleanupTable } from '../profiles/cleanupSlice';
import { removeOwnerKeys } from '../profiles/cleanupThunks';
import { loadActiveProfile } from '../profiles/profileLoading';
import type { Profile } from '../profiles/profileSchema';
import { profilesTable, selectActiveProfileId, selectProfiles } from '../profiles/profilesSlice';
import { updatePreferences } from '../settings/preferencesSlice';
import { attributeFailure, BackupError } from './backupError';
import type { BackupEntry, ProgressListener } from './backupFormat';
import type { BackupSummary } from './inspectBackup';
import { ProfileImport } from './profileImport';
import { readBackup } from './readBackup';
import { renameNamesakes } from './renameNamesakes';

/** Bypasses the write queue, which would keep a failed write for a retry instead of giving it up. */
async function writeValues(storage: KeyValueStorage, writes: readonly StorageWrite[]): Promise<void> {
  const promises = writes.map(([key, value]) => storage.setItem(key, value));
  // A write still in flight during the rollback would leave its key behind.
  await Promise.allSettled(promises);
  await attributeFailure('diskFull', Promise.all(promises));
}

/** Stores the content of `file` under `profileIds`, and returns the profiles that refer to it. */
async function importProfiles(
  storage: KeyValueStorage,
  file: ReadableFile,
  profileIds: readonly string[],
  onProgress: ProgressListener,
): Promise<Profile[]> {
  const profiles: Profile[] = [];
  let profileImport: ProfileImport | undefined;

  function importEntry(entry: BackupEntry): StorageWrite[] {
    if (entry.type !== 'profile') return profileImport!.addEntry(entry);
    if (profiles.length === profileIds.length) {
      throw new BackupError('damaged', `the file has more than the ${profileIds.length} inspected profiles`);
    }
    const writes = profileImport?.finish() ?? [];
    profileImport = new ProfileImport(entry, profileIds[profiles.length]);
    profiles.push(profileImport.profile);
    return writes;
  }

  await readBackup(file, (entries) => writeValues(storage, entries.flatMap(importEntry)), onProgress);
  await writeValues(storage, profileImport?.finish() ?? []);
  return profiles;
}

/**
 * Adds the profiles of `file`, whose `summary` comes from `inspectBackup`, under new ids. They appear in one
 * final write; until then their keys are marked for cleanup. Rejects with a `BackupError`, having added none.
 */
export function restoreBackup(
  file: ReadableFile,
  summary: BackupSummary,
  onProgress: ProgressListener,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { idGenerator, keyValueStorage, runMaintenanceTask, saveState }) =>
    runMaintenanceTask(async () => {
      const profileIds = summary.profiles.map(() => idGenerator.createUuid());
      dispatch(
        cleanupTable.putRows(
          DEVICE_OWNER_ID,
          profileIds.map((ownerId) => ({ ownerId })),
        ),
      );
      let profiles: Profile[];
      try {
        if (!(await saveState()))
          throw new BackupError('diskFull', 'the cleanup markers could not be written');
        profiles = await importProfiles(keyValueStorage, file, profileIds, onProgress);
      } catch (error) {
        for (const profileId of profileIds) await dispatch(removeOwnerKeys(profileId));
        throw error;
      }
      // Without a stored choice the oldest profile is the active one, and a restored profile may be older.
      dispatch(updatePreferences({ activeProfileId: selectActiveProfileId(getState()) ?? profiles[0]?.id }));
      dispatch(profilesTable.putRows(DEVICE_OWNER_ID, renameNamesakes(profiles, selectProfiles(getState()))));
      await saveState();
      dispatch(cleanupTable.removeRows(DEVICE_OWNER_ID, profileIds));
      await dispatch(loadActiveProfile());
    });
}
