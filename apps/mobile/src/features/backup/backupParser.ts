import { JSONParser } from '@streamparser/json';
import { BackupError } from './backupError';
import type { BackupEntry } from './backupFormat';
import type { BackupValidator } from './backupValidator';

/** Bounds the parser's memory, and ends the reading of a large foreign file early. */
const MAX_ENTRY_LENGTH = 1024 * 1024;
const FIELD_PATHS = ['$.format', '$.version', '$.createdAt', '$.entryCount'];
/**
 * The comma between two entries. An entry starts with one of these keys and the items of no other array do, and a string cannot
 * contain the match, because its quotes would be escaped.
 */
const ENTRY_SEPARATOR = /,(?=\s*\{\s*"(?:type|data|lastAttemptNumber)")/;

/**
 * Parses a backup, chunk by chunk, into validated entries. The streaming parser is slow without a JIT, so it
 * gets only the text before the first separator and after the last. `JSON.parse` gets the entries between.
 */
export class BackupParser {
  private readonly decoder = new TextDecoder();
  private readonly streamingParser = new JSONParser({
    paths: [...FIELD_PATHS, '$.entries.*'],
    keepStack: false,
  });
  private entries: BackupEntry[] = [];
  /** The text after the last separator so far. */
  private pendingText = '';
  private isPastFirstSeparator = false;

  constructor(private readonly validator: BackupValidator) {
    this.streamingParser.onValue = ({ key, value, stack }) => {
      if (stack.length === 1) validator.addField(String(key), value);
      else this.addEntry(value);
    };
  }

  /** Whether the JSON is complete. */
  get isEnded(): boolean {
    return this.streamingParser.isEnded;
  }

  /** Returns the entries that `bytes` completes. Throws a `BackupError`. */
  parseChunk(bytes: Uint8Array, isLastChunk: boolean): BackupEntry[] {
    this.entries = [];
    try {
      this.pendingText += this.decoder.decode(bytes, { stream: true });
      this.parseToLastSeparator();
      const isTooLong = this.pendingText.length > MAX_ENTRY_LENGTH;
      // An overlong text may hold the header, which decides the reason to report.
      if (isLastChunk || isTooLong) this.streamingParser.write(this.pendingText);
      if (isTooLong) throw new RangeError(`a value exceeds MAX_ENTRY_LENGTH ${MAX_ENTRY_LENGTH}`);
    } catch (cause) {
      if (cause instanceof BackupError) throw cause;
      throw new BackupError(this.validator.syntaxErrorReason, String(cause), { cause });
    }
    return this.entries;
  }

  private parseToLastSeparator(): void {
    const texts = this.pendingText.split(ENTRY_SEPARATOR);
    this.pendingText = texts.pop()!;
    for (const text of texts) {
      if (this.isPastFirstSeparator) this.addEntry(JSON.parse(text));
      else this.streamingParser.write(`${text},`);
      this.isPastFirstSeparator = true;
    }
  }

  private addEntry(value: unknown): void {
    const entry = this.validator.addEntry(value);
    if (entry) this.entries.push(entry);
  }
}
