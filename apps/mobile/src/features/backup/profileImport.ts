import type { Table } from '../../store/table';
import { TablePages, type StorageWrite } from '../../store/tablePages';
import type { AttemptRecord, FinishedAttempt } from '../history/attempt';
import { createLogPageWrite, isOnSamePage } from '../history/attemptLog';
import {
  addAttemptToCharacterTotals,
  characterTotalsTable,
  type CharacterTotals,
} from '../history/characterTotalsSlice';
import { addAttemptToProgress, EMPTY_PROGRESS, progressTable } from '../history/progressSlice';
import { getHistoryId, type Profile } from '../profiles/profileSchema';
import {
  BACKUP_TABLES,
  getBackupTableOwnerId,
  type BackupEntry,
  type BackupTableName,
  type ProfileEntry,
} from './backupFormat';

/** Turns one profile's backup entries into the stored values of a new profile. It holds one log page at a time. */
export class ProfileImport {
  readonly profile: Profile;
  private readonly historyId: string;
  private readonly lastAttemptNumber: number;
  private readonly rowsByTable: { [Name in BackupTableName]?: unknown[] } = {};
  private readonly characterTotals = new Map<string, CharacterTotals>();
  private logPage: AttemptRecord[] = [];
  private progress = EMPTY_PROGRESS;

  constructor({ data, lastAttemptNumber }: ProfileEntry, profileId: string) {
    this.profile = { ...data, id: profileId, historyGeneration: 0 };
    this.historyId = getHistoryId(this.profile);
    this.lastAttemptNumber = lastAttemptNumber;
  }

  /** Returns the writes that need not wait for `finish`. */
  addEntry(entry: Exclude<BackupEntry, ProfileEntry>): StorageWrite[] {
    if (entry.type === 'attempts') return entry.data.flatMap((attempt) => this.addAttempt(attempt));
    (this.rowsByTable[entry.type] ??= []).push(entry.data);
    return [];
  }

  /** Returns the writes of the last log page and of the tables. */
  finish(): StorageWrite[] {
    const tables = Object.entries(BACKUP_TABLES) as [BackupTableName, Table<unknown>][];
    return [
      ...this.closeLogPage(),
      ...tables.flatMap(([name, table]) =>
        TablePages.paginate(table, getBackupTableOwnerId(name, this.profile), this.rowsByTable[name] ?? []),
      ),
      ...TablePages.paginate(characterTotalsTable, this.historyId, [...this.characterTotals.values()]),
      ...TablePages.paginate(progressTable, this.historyId, [
        { ...this.progress, lastAttemptNumber: this.lastAttemptNumber },
      ]),
    ];
  }

  private addAttempt(attempt: FinishedAttempt): StorageWrite[] {
    const totals = this.characterTotals.get(attempt.code);
    this.progress = addAttemptToProgress(this.progress, attempt);
    if (attempt.state === 'completed') {
      this.characterTotals.set(attempt.code, addAttemptToCharacterTotals(totals, attempt));
    }
    const writes = isOnSamePage(this.logPage, attempt.number) ? [] : this.closeLogPage();
    this.logPage.push({ ...attempt, previousNumbers: totals?.latestNumbers ?? [] });
    return writes;
  }

  private closeLogPage(): StorageWrite[] {
    const records = this.logPage;
    this.logPage = [];
    return records.length === 0 ? [] : [createLogPageWrite(this.historyId, records)];
  }
}
