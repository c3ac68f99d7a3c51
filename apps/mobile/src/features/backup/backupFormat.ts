import { z } from 'zod';
import { compileLazily, countSchema } from '../../store/fieldSchemas';
import { favoritesTable } from '../favorites/favoritesSlice';
import { finishedAttemptSchema } from '../history/attempt';
import { ATTEMPTS_PER_PAGE } from '../history/attemptLog';
import { getHistoryId, profileSchema, type Profile } from '../profiles/profileSchema';
import { settingsTable } from '../settings/settingsSlice';
import { sheetsTable } from '../sheets/sheetsSlice';
import { testsTable } from '../tests/testsSlice';
import { wordListsTable } from '../wordLists/wordListsSlice';

export const BACKUP_FORMAT = 'inkgrid-backup';
export const BACKUP_VERSION = 1;
/** The size of Android's database, which no backup's content can exceed. */
export const MAX_BACKUP_BYTES = 512 * 1024 * 1024;
export const MAX_BACKUP_PROFILE_COUNT = 200;
/** More attempts than the database can hold. */
const MAX_ATTEMPT_COUNT = 5_000_000;

export type ProgressListener = (fraction: number) => void;

/** The entries after a `profile` entry belong to that profile. Totals are absent: a restore derives them. */
export const backupEntrySchema = compileLazily(
  z.discriminatedUnion('type', [
    z.object({
      type: z.literal('profile'),
      data: profileSchema,
      lastAttemptNumber: countSchema.max(MAX_ATTEMPT_COUNT),
    }),
    z.object({ type: z.literal('settings'), data: settingsTable.rowSchema }),
    z.object({ type: z.literal('favorites'), data: favoritesTable.rowSchema }),
    z.object({ type: z.literal('wordLists'), data: wordListsTable.rowSchema }),
    z.object({ type: z.literal('sheets'), data: sheetsTable.rowSchema }),
    z.object({ type: z.literal('tests'), data: testsTable.rowSchema }),
    z.object({ type: z.literal('attempts'), data: z.array(finishedAttemptSchema).max(ATTEMPTS_PER_PAGE) }),
  ]),
);

export type BackupEntry = z.infer<typeof backupEntrySchema>;
export type ProfileEntry = Extract<BackupEntry, { type: 'profile' }>;

/** The tables whose rows a backup copies, by entry type. */
export const BACKUP_TABLES = {
  settings: settingsTable,
  favorites: favoritesTable,
  wordLists: wordListsTable,
  sheets: sheetsTable,
  tests: testsTable,
};

export type BackupTableName = keyof typeof BACKUP_TABLES;

export function getBackupTableOwnerId(tableName: BackupTableName, profile: Profile): string {
  return tableName === 'tests' ? getHistoryId(profile) : profile.id;
}
