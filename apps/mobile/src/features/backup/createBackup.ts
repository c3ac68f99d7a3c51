import { getCalendarDate } from '@inkgrid/core';
import type { Clock, WritableFile } from '../../services/appServices';
import type { GuardedStorage } from '../../store/guardedStorage';
import { DEVICE_OWNER_ID } from '../../store/storageKeys';
import type { Table } from '../../store/table';
import type { AppThunk } from '../appState/appThunk';
import { getLastNumberOfPage, getLogPageIndex, readLogPageJson } from '../history/attemptLog';
import { selectProgress } from '../history/progressSlice';
import { getToday } from '../history/today';
import { loadProfile } from '../profiles/profileLoading';
import { getHistoryId, type Profile } from '../profiles/profileSchema';
import { profilesTable, selectProfiles } from '../profiles/profilesSlice';
import { attributeFailure, BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  getBackupTableOwnerId,
  type BackupEntry,
  type BackupTableName,
  type ProgressListener,
} from './backupFormat';

const ENTRIES_PER_CHUNK = 256;

export interface BackupFile {
  uri: string;
  /** The number of tables and log pages that the file lacks in whole or part, because they were unreadable. */
  skippedCount: number;
}

interface ProfileSnapshot {
  profile: Profile;
  lastAttemptNumber: number;
  rowEntries: BackupEntry[];
  incompleteTableCount: number;
}

function takeSnapshot(profile: Profile): AppThunk<Promise<ProfileSnapshot>> {
  return async (dispatch, getState, { tableStorage }) => {
    if (!(await dispatch(loadProfile(profile)))) {
      throw new BackupError('unreadableStorage', `the tables of profile ${profile.id} could not be listed`);
    }
    const state = getState();
    const tables = Object.entries(BACKUP_TABLES) as [BackupTableName, Table<unknown>][];
    return {
      profile,
      lastAttemptNumber: selectProgress(state, getHistoryId(profile)).lastAttemptNumber,
      rowEntries: tables.flatMap(([type, table]) => {
        const rows = table.getRows(state[type], getBackupTableOwnerId(type, profile));
        return Object.values(rows).map((data) => ({ type, data }) as BackupEntry);
      }),
      incompleteTableCount: tables.filter(
        ([type, table]) => !tableStorage.isComplete(table, getBackupTableOwnerId(type, profile)),
      ).length,
    };
  };
}

/** Writes the backup's JSON with one entry a line. */
class BackupWriter {
  private readonly encoder = new TextEncoder();
  private entryCount = 0;

  constructor(private readonly file: WritableFile) {}

  writeHeader(createdAt: number): Promise<void> {
    return this.append(
      `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":${createdAt},"entries":[`,
    );
  }

  async writeEntries(entries: readonly BackupEntry[]): Promise<void> {
    for (let start = 0; start < entries.length; start += ENTRIES_PER_CHUNK) {
      await this.writeLines(
        entries.slice(start, start + ENTRIES_PER_CHUNK).map((entry) => JSON.stringify(entry)),
      );
    }
  }

  writeAttempts(recordsJson: string): Promise<void> {
    return this.writeLines([`{"type":"attempts","data":${recordsJson}}`]);
  }

  /** Returns the file's URI. */
  async close(): Promise<string> {
    await this.append(`\n],"entryCount":${this.entryCount}}\n`);
    return attributeFailure('diskFull', this.file.close());
  }

  private async writeLines(lines: readonly string[]): Promise<void> {
    await this.append(`${this.entryCount === 0 ? '' : ','}\n${lines.join(',\n')}`);
    this.entryCount += lines.length;
  }

  private append(text: string): Promise<void> {
    return attributeFailure('diskFull', this.file.appendBytes(this.encoder.encode(text)));
  }
}

/** Returns the number of unreadable log pages. `onCopied` receives the attempt number reached. */
async function copyAttempts(
  storage: GuardedStorage,
  writer: BackupWriter,
  { profile, lastAttemptNumber }: ProfileSnapshot,
  onCopied: (attemptNumber: number) => void,
): Promise<number> {
  let unreadableCount = 0;
  for (let pageIndex = 0; pageIndex <= getLogPageIndex(lastAttemptNumber); pageIndex++) {
    const result = await attributeFailure(
      'unreadableStorage',
      readLogPageJson(storage, getHistoryId(profile), pageIndex),
    );
    if (result.status === 'unreadable') unreadableCount++;
    if (result.status === 'ok') {
      const { records, json } = result.data;
      // The last page may have grown since the snapshot.
      const included = records.filter((record) => record.number <= lastAttemptNumber);
      await writer.writeAttempts(included.length === records.length ? json : JSON.stringify(included));
    }
    onCopied(Math.min(getLastNumberOfPage(pageIndex), lastAttemptNumber));
  }
  return unreadableCount;
}

function getBackupFileName(clock: Clock): string {
  const { year, month, day } = getCalendarDate(getToday(clock));
  return `inkgrid-backup-${[year, month, day].map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

/** Writes every profile to a temporary file, for the caller to share. Rejects with a `BackupError`. */
export function createBackup(onProgress: ProgressListener): AppThunk<Promise<BackupFile>> {
  return (dispatch, getState, context) =>
    context.runMaintenanceTask(async () => {
      const { clock, storage, tableStorage, temporaryFileStore, runHistoryTask } = context;
      const snapshots = await runHistoryTask(() =>
        Promise.all(selectProfiles(getState()).map((profile) => dispatch(takeSnapshot(profile)))),
      );
      const totalCount = snapshots.reduce((sum, snapshot) => sum + snapshot.lastAttemptNumber, 0);
      let copiedCount = 0;
      let skippedCount = tableStorage.isComplete(profilesTable, DEVICE_OWNER_ID) ? 0 : 1;

      const writer = new BackupWriter(
        await attributeFailure('diskFull', temporaryFileStore.createFile(getBackupFileName(clock))),
      );
      await writer.writeHeader(clock.now());
      for (const snapshot of snapshots) {
        const { profile, lastAttemptNumber, rowEntries } = snapshot;
        await writer.writeEntries([{ type: 'profile', data: profile, lastAttemptNumber }, ...rowEntries]);
        skippedCount += snapshot.incompleteTableCount;
        skippedCount += await copyAttempts(storage, writer, snapshot, (attemptNumber) =>
          onProgress((copiedCount + attemptNumber) / totalCount),
        );
        copiedCount += lastAttemptNumber;
      }
      const uri = await writer.close();
      onProgress(1);
      return { uri, skippedCount };
    });
}
