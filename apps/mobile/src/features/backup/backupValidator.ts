import { z } from 'zod';
import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupEntrySchema,
  MAX_BACKUP_PROFILE_COUNT,
  type BackupEntry,
} from './backupFormat';

/** Validates a backup's top-level fields and entries as they arrive. A JSON tool may have sorted the fields. */
export class BackupValidator {
  private readonly fields: Record<string, unknown> = {};
  private entryCount = 0;
  private profileCount = 0;
  private previousAttemptNumber = 0;
  private lastAttemptNumber = 0;
  /** Held until the format and version are known, because they name a more useful cause. */
  private entryError: BackupError | null = null;

  /** The reason to report for content that cannot be parsed. */
  get syntaxErrorReason(): 'damaged' | 'foreign' {
    return this.fields.format === BACKUP_FORMAT || this.profileCount > 0 ? 'damaged' : 'foreign';
  }

  addField(name: string, value: unknown): void {
    this.fields[name] = value;
    if (name === 'format') this.checkFormat();
    if (this.hasHeader) this.checkVersion();
  }

  /** Returns null for an invalid entry whose error is held back. */
  addEntry(value: unknown): BackupEntry | null {
    this.entryCount++;
    if (this.entryError) return null;
    const result = backupEntrySchema.safeParse(value);
    const problem = result.success ? this.trackEntry(result.data) : z.prettifyError(result.error);
    if (problem === null) return result.data ?? null;
    this.entryError = new BackupError('damaged', `entry ${this.entryCount} is invalid: ${problem}`);
    if (this.hasHeader) throw this.entryError;
    return null;
  }

  /** Returns the backup's `createdAt`. */
  finish(): number {
    this.checkFormat();
    this.checkVersion();
    if (this.entryError) throw this.entryError;
    const { createdAt, entryCount } = this.fields;
    if (entryCount !== this.entryCount || typeof createdAt !== 'number') {
      const message = `found ${this.entryCount} entries, entryCount ${entryCount} and createdAt ${createdAt}`;
      throw new BackupError('damaged', message);
    }
    return createdAt;
  }

  private get hasHeader(): boolean {
    return 'format' in this.fields && 'version' in this.fields;
  }

  private checkFormat(): void {
    if (this.fields.format !== BACKUP_FORMAT)
      throw new BackupError('foreign', `format is not ${BACKUP_FORMAT}`);
  }

  private checkVersion(): void {
    const { version } = this.fields;
    if (version === BACKUP_VERSION) return;
    const isNewer = typeof version === 'number' && version > BACKUP_VERSION;
    throw new BackupError(
      isNewer ? 'newerVersion' : 'damaged',
      `version ${version} is not ${BACKUP_VERSION}`,
    );
  }

  /** Returns what is wrong with the entry's position, or null. */
  private trackEntry(entry: BackupEntry): string | null {
    if (entry.type === 'profile') {
      if (++this.profileCount > MAX_BACKUP_PROFILE_COUNT) {
        throw new BackupError('tooManyProfiles', `profile count exceeds ${MAX_BACKUP_PROFILE_COUNT}`);
      }
      this.previousAttemptNumber = 0;
      this.lastAttemptNumber = entry.lastAttemptNumber;
    }
    if (this.profileCount === 0) return 'no profile entry precedes it';
    if (entry.type !== 'attempts') return null;
    for (const { number } of entry.data) {
      if (number <= this.previousAttemptNumber || number > this.lastAttemptNumber) {
        return `number ${number} is outside ${this.previousAttemptNumber + 1} to ${this.lastAttemptNumber}`;
      }
      this.previousAttemptNumber = number;
    }
    return null;
  }
}
