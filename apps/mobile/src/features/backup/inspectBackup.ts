import type { ReadableFile } from '../../services/appServices';
import type { AppThunk } from '../appState/appThunk';
import type { Profile } from '../profiles/profileSchema';
import type { BackupEntry, ProgressListener } from './backupFormat';
import { readBackup } from './readBackup';

export interface BackupProfileSummary extends Pick<Profile, 'name' | 'system' | 'grade'> {
  /** Completed attempts. */
  attemptCount: number;
  favoriteCount: number;
  testCount: number;
  wordListCount: number;
  sheetCount: number;
}

export interface BackupSummary {
  createdAt: number;
  profiles: BackupProfileSummary[];
}

const ZERO_COUNTS = { attemptCount: 0, favoriteCount: 0, testCount: 0, wordListCount: 0, sheetCount: 0 };
const COUNT_NAMES = {
  attempts: 'attemptCount',
  favorites: 'favoriteCount',
  tests: 'testCount',
  wordLists: 'wordListCount',
  sheets: 'sheetCount',
} as const;

function countEntry(profiles: BackupProfileSummary[], entry: BackupEntry): void {
  if (entry.type === 'settings' || (entry.type === 'attempts' && entry.data.state === 'abandoned')) return;
  if (entry.type === 'profile') {
    const { name, system, grade } = entry.data;
    profiles.push({ name, system, grade, ...ZERO_COUNTS });
  } else {
    profiles[profiles.length - 1][COUNT_NAMES[entry.type]]++;
  }
}

/** Validates the whole of `file` and writes nothing. Rejects with a `BackupError`. */
export function inspectBackup(
  file: ReadableFile,
  onProgress: ProgressListener,
): AppThunk<Promise<BackupSummary>> {
  return async () => {
    const profiles: BackupProfileSummary[] = [];
    const countEntries = (entries: BackupEntry[]): void =>
      entries.forEach((entry) => countEntry(profiles, entry));
    return { createdAt: await readBackup(file, countEntries, onProgress), profiles };
  };
}
