/** A dictionary entry from the optional online service. */
export interface Definition {
  char: string;
  senses: { pinyin?: string; text: string; examples: string[] }[];
}

export interface DefinitionSource {
  /** Rejects on a timeout, a network or HTTP error, or an invalid body. */
  fetch(char: string): Promise<Definition>;
}

export interface Printer {
  /** Rejects when the platform refuses to print. Closing the dialog resolves. */
  printPdf(uri: string): Promise<void>;
}

export interface FileSharer {
  /** Rejects when sharing is unavailable. Closing the share sheet resolves. */
  shareFile(uri: string, mimeType: 'application/pdf' | 'application/json'): Promise<void>;
}

export interface ReadableFile {
  name: string;
  byteLength: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
}

export interface WritableFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Completes the file and returns its URI. */
  close(): Promise<string>;
}

export interface TemporaryFileStore {
  createFile(fileName: string): Promise<WritableFile>;
  deleteFilesOlderThan(timestamp: number): Promise<void>;
}

export interface SpeechSynthesizer {
  hasChineseVoice(): Promise<boolean>;
  /** Interrupts any current utterance. */
  speak(text: string): void;
  stop(): void;
}

export interface NetworkMonitor {
  /** Reports the current state, then every change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface AssetReader {
  /** Reads a generated data asset by its base name. */
  readText(assetName: string): Promise<string>;
  /** Reads the Andika font file, which a PDF embeds. */
  readPinyinFont(): Promise<Uint8Array>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Minutes by which local time is ahead of UTC at `timestamp`. */
  getUtcOffsetMinutes(timestamp: number): number;
}

export interface IdGenerator {
  createUuid(): string;
}

/** Everything that a test or the browser preview replaces. */
export interface AppServices {
  /** Null when no endpoint is configured. */
  definitionSource: DefinitionSource | null;
  printer: Printer;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  temporaryFileStore: TemporaryFileStore;
  speechSynthesizer: SpeechSynthesizer;
  networkMonitor: NetworkMonitor;
  keyValueStorage: KeyValueStorage;
  assetReader: AssetReader;
  clock: Clock;
  idGenerator: IdGenerator;
}
