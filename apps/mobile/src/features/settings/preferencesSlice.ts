import { z } from 'zod';
import { idSchema } from '../../store/fieldSchemas';
import { DEVICE_OWNER_ID } from '../../store/storageKeys';
import { createTable } from '../../store/table';
import type { AppThunk } from '../appState/appThunk';
import type { RootState } from '../appState/rootReducer';

const ROW_ID = 'preferences';

/** The device-wide choices. Only those that the user made are stored, so that two rows merge by field. */
const preferencesSchema = z
  .object({ language: z.enum(['system', 'zh', 'en']), activeProfileId: idSchema })
  .partial();

type Preferences = z.infer<typeof preferencesSchema>;
export type LanguageSetting = NonNullable<Preferences['language']>;

export const preferencesTable = createTable({
  name: 'preferences',
  rowSchema: preferencesSchema,
  maxPageLength: 1000,
  getRowId: () => ROW_ID,
  mergeRows: (older, newer) => ({ ...older, ...newer }),
});

export function selectPreferences(state: RootState): Preferences {
  return preferencesTable.getRows(state.preferences, DEVICE_OWNER_ID)[ROW_ID] ?? {};
}

export function selectLanguage(state: RootState): LanguageSetting {
  return selectPreferences(state).language ?? 'system';
}

export function updatePreferences(changes: Preferences): AppThunk {
  return (dispatch, getState) => {
    dispatch(preferencesTable.putRows(DEVICE_OWNER_ID, [{ ...selectPreferences(getState()), ...changes }]));
  };
}

export function setLanguage(language: LanguageSetting): AppThunk {
  return updatePreferences({ language });
}
