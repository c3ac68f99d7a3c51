import { LEVEL_IDS } from '@inkgrid/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { gridSchema, modeSchema } from '../../store/fieldSchemas';
import { createTable } from '../../store/table';
import type { AppThunk } from '../appState/appThunk';
import type { RootState } from '../appState/rootReducer';
import { requireActiveProfile, selectActiveProfileId } from '../profiles/profilesSlice';

const ROW_ID = 'settings';

const INK_COLOR_IDS = ['black', 'blue', 'green', 'purple', 'brown'] as const;

const settingsSchema = z.object({
  grid: gridSchema,
  mode: modeSchema,
  showModel: z.boolean(),
  inkColor: z.enum(INK_COLOR_IDS),
  leftHanded: z.boolean(),
  lenientPlacement: z.boolean(),
  hasOfferedLenientPlacement: z.boolean(),
  soundEnabled: z.boolean(),
  hapticsEnabled: z.boolean(),
  /** The list that Home shows to a profile without a grade. */
  homeLevelId: z.enum(LEVEL_IDS),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  grid: 'mi',
  mode: 'follow',
  showModel: true,
  inkColor: 'black',
  leftHanded: false,
  lenientPlacement: false,
  hasOfferedLenientPlacement: false,
  soundEnabled: true,
  hapticsEnabled: true,
  homeLevelId: 'hsk1',
};

/** Only the settings that the user changed are stored, so that two rows merge by field. */
export const settingsTable = createTable({
  name: 'settings',
  rowSchema: settingsSchema.partial(),
  maxPageLength: 1000,
  getRowId: () => ROW_ID,
  mergeRows: (older, newer) => ({ ...older, ...newer }),
});

function selectChangedSettings(state: RootState): Partial<Settings> | undefined {
  return settingsTable.getRows(state.settings, selectActiveProfileId(state))[ROW_ID];
}

export const selectSettings = createSelector([selectChangedSettings], (changedSettings): Settings => ({
  ...DEFAULT_SETTINGS,
  ...changedSettings,
}));

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState) => {
    const settings = { ...selectChangedSettings(getState()), ...changes };
    dispatch(settingsTable.putRows(requireActiveProfile(getState()).id, [settings]));
  };
}
