import type { Clock, ReadableFile, TemporaryFileStore } from '../../src/services/appServices';

export interface MemoryFileStore extends TemporaryFileStore {
  /** The closed files, by URI. */
  readonly files: ReadonlyMap<string, { fileName: string; bytes: Uint8Array; createdAt: number }>;
  /** While true, appending rejects. */
  isDiskFull: boolean;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryFileStore(clock: Clock): MemoryFileStore {
  const files = new Map<string, { fileName: string; bytes: Uint8Array; createdAt: number }>();
  const fileStore: MemoryFileStore = {
    files,
    isDiskFull: false,
    async createFile(fileName) {
      const chunks: Uint8Array[] = [];
      return {
        async appendBytes(bytes) {
          if (fileStore.isDiskFull) throw new Error(`ENOSPC: no space left to write ${fileName}`);
          chunks.push(bytes.slice());
        },
        async close() {
          const uri = `file:///cache/${encodeURIComponent(fileName)}`;
          files.set(uri, { fileName, bytes: concatenateChunks(chunks), createdAt: clock.now() });
          return uri;
        },
      };
    },
    async deleteFilesOlderThan(timestamp) {
      for (const [uri, file] of files) if (file.createdAt < timestamp) files.delete(uri);
    },
  };
  return fileStore;
}

export function createReadableFile(name: string, bytes: Uint8Array): ReadableFile {
  return {
    name,
    byteLength: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}
