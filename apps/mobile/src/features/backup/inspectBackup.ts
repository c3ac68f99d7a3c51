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
  favorites: 'favoriteCount',
  tests: 'testCount',
  wordLists: 'wordListCount',
  sheets: 'sheetCount',
} as const;

function countEntry(profiles: BackupProfileSummary[], entry: BackupEntry): void {
  const profile = profiles[profiles.length - 1];
  if (entry.type === 'profile') {
    const { name, system, grade } = entry.data;
    profiles.push({ name, system, grade, ...ZERO_COUNTS });
  } else if (entry.type === 'attempts') {
    profile.attemptCount += entry.data.filter(({ state }) => state === 'completed').length;
  } else if (entry.type !== 'settings') {
    profile[COUNT_NAMES[entry.type]]++;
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
