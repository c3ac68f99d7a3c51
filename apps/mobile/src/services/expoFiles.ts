import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { FilePicker, FileSharer, TemporaryFileStore } from './appServices';

const UNIFORM_TYPES = { 'application/pdf': 'com.adobe.pdf', 'application/json': 'public.json' };

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Each file has its own directory, because a print job may still be reading an earlier namesake. */
function createFileDirectory(): Directory {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

function accessFile<Result>(file: File, mode: FileMode, access: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return access(handle);
  } finally {
    handle.close();
  }
}

export const expoTemporaryFileStore: TemporaryFileStore = {
  async createFile(fileName) {
    const file = new File(createFileDirectory(), fileName);
    file.create();
    return {
      // On a full disk, iOS's `file.write` with `append` raises an Objective-C exception instead of an error.
      appendBytes: async (bytes) => accessFile(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
      close: async () => file.uri,
    };
  },
  async deleteFilesOlderThan(timestamp) {
    const directory = getTemporaryDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if ((entry.info().modificationTime ?? 0) < timestamp) entry.delete();
    }
  },
};

export const expoFileSharer: FileSharer = {
  async shareFile(uri, mimeType) {
    if (!(await isAvailableAsync())) throw new Error(`Sharing is unavailable for mimeType ${mimeType}`);
    await shareAsync(uri, { mimeType, UTI: UNIFORM_TYPES[mimeType] });
  },
};

export const expoFilePicker: FilePicker = {
  async pickFile() {
    // Every type is offered, because chat apps rename a backup and drop its extension.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    // The picker never deletes its copy, so the copy goes where deleteFilesOlderThan finds it.
    await file.move(createFileDirectory());
    return {
      name,
      byteLength: file.size,
      readBytes: async (offset, length) =>
        accessFile(file, FileMode.ReadOnly, (handle) => {
          handle.offset = offset;
          return handle.readBytes(length);
        }),
    };
  },
};
