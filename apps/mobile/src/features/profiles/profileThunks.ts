import type { LessonId } from '@inkgrid/core';
import { DEVICE_OWNER_ID } from '../../store/storageKeys';
import type { AppThunk } from '../appState/appThunk';
import { selectPreferences, updatePreferences } from '../settings/preferencesSlice';
import { discardOwner } from './cleanupThunks';
import { loadActiveProfile, loadProfile } from './profileLoading';
import { getHistoryId, type Profile } from './profileSchema';
import { profilesTable, requireActiveProfile, selectProfile } from './profilesSlice';

/** `name` must pass `validateProfileName`, and `grade` must pass `isGradeInSystem`. */
export type ProfileFields = Pick<Profile, 'name' | 'system' | 'grade'>;

function putProfile(profile: Profile): AppThunk {
  return (dispatch) => void dispatch(profilesTable.putRows(DEVICE_OWNER_ID, [profile]));
}

/** Makes the new profile the active one, and returns its id. */
export function createProfile(fields: ProfileFields): AppThunk<string> {
  return (dispatch, _getState, { clock, idGenerator }) => {
    const id = idGenerator.createUuid();
    dispatch(
      putProfile({ ...fields, id, createdAt: clock.now(), currentLesson: null, historyGeneration: 0 }),
    );
    dispatch(updatePreferences({ activeProfileId: id }));
    void dispatch(loadActiveProfile());
    return id;
  };
}

/** A new system or grade restarts the current lesson at that grade's first. History is kept. */
export function updateProfile(profileId: string, changes: Partial<ProfileFields>): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState(), profileId);
    if (!profile) return;
    const updated = { ...profile, ...changes };
    const isSameBook = updated.system === profile.system && updated.grade === profile.grade;
    dispatch(putProfile({ ...updated, currentLesson: isSameBook ? profile.currentLesson : null }));
  };
}

/** Null returns to the default: the grade's first lesson, or a level list for a profile without a grade. */
export function setCurrentLesson(currentLesson: LessonId | null): AppThunk {
  return (dispatch, getState) => dispatch(putProfile({ ...requireActiveProfile(getState()), currentLesson }));
}

/** Loads the profile first, so that no screen shows it with defaults. */
export function switchProfile(profileId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { runHistoryTask }) =>
    runHistoryTask(async () => {
      const profile = selectProfile(getState(), profileId);
      if (!profile) return;
      await dispatch(loadProfile(profile));
      dispatch(updatePreferences({ activeProfileId: profileId }));
    });
}

/** The oldest remaining profile replaces a deleted active one. The keys are removed in the background. */
export function deleteProfile(profileId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { runHistoryTask }) => {
    await runHistoryTask(() => {
      if (!selectProfile(getState(), profileId)) return;
      dispatch(profilesTable.removeRows(DEVICE_OWNER_ID, [profileId]));
      dispatch(discardOwner(profileId));
      if (selectPreferences(getState()).activeProfileId === profileId) {
        dispatch(updatePreferences({ activeProfileId: undefined }));
      }
    });
    await dispatch(loadActiveProfile());
  };
}

/** Removes the active profile's attempts, totals and tests. Favourites, lists, sheets and settings stay. */
export function resetHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { runHistoryTask }) => {
    await runHistoryTask(() => {
      const profile = requireActiveProfile(getState());
      dispatch(putProfile({ ...profile, historyGeneration: profile.historyGeneration + 1 }));
      dispatch(discardOwner(getHistoryId(profile)));
    });
    await dispatch(loadActiveProfile());
  };
}
