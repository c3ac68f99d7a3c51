import type { LessonId } from '@inkgrid/core';
import { createSelector } from '@reduxjs/toolkit';
import { DEVICE_OWNER_ID } from '../../store/storageKeys';
import { createTable } from '../../store/table';
import type { RootState } from '../appState/rootReducer';
import { selectPreferences } from '../settings/preferencesSlice';
import { getHistoryId, profileSchema, type Profile } from './profileSchema';

export const profilesTable = createTable({
  name: 'profiles',
  rowSchema: profileSchema,
  // Every profile fits in one page, so that a restore adds all of its profiles in one write.
  maxPageLength: 150_000,
  getRowId: (profile) => profile.id,
});

/** Oldest first. */
export const selectProfiles = createSelector(
  [(state: RootState) => profilesTable.getRows(state.profiles, DEVICE_OWNER_ID)],
  (profiles): readonly Profile[] => Object.values(profiles).sort((a, b) => a.createdAt - b.createdAt),
);

export function selectProfile(state: RootState, profileId: string): Profile | undefined {
  return profilesTable.getRows(state.profiles, DEVICE_OWNER_ID)[profileId];
}

/** Null when there is no profile, which means First run. */
export function selectActiveProfile(state: RootState): Profile | null {
  const profiles = selectProfiles(state);
  const { activeProfileId } = selectPreferences(state);
  return profiles.find((profile) => profile.id === activeProfileId) ?? profiles[0] ?? null;
}

export function selectActiveProfileId(state: RootState): string | null {
  return selectActiveProfile(state)?.id ?? null;
}

export function selectActiveHistoryId(state: RootState): string | null {
  const profile = selectActiveProfile(state);
  return profile && getHistoryId(profile);
}

/** For the thunks of screens that are reachable only with a profile. */
export function requireActiveProfile(state: RootState): Profile {
  const profile = selectActiveProfile(state);
  if (profile === null) throw new Error('the action needs an active profile, but there is no profile');
  return profile;
}

/** The chosen lesson, or else the first of the profile's grade. Null for a profile with neither. */
export const selectCurrentLesson = createSelector([selectActiveProfile], (profile): LessonId | null => {
  if (profile?.currentLesson) return profile.currentLesson;
  return profile?.grade ? { system: profile.system, grade: profile.grade, term: 1, order: 1 } : null;
});
