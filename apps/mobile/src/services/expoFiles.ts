import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { FilePicker, FileSharer, TemporaryFileStore } from './appServices';

const UNIFORM_TYPES = { 'application/pdf': 'com.adobe.pdf', 'application/json': 'public.json' };

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const expoTemporaryFileStore: TemporaryFileStore = {
  async createFile(fileName) {
    // Each file has its own directory, because a print job may still be reading an earlier namesake.
    const file = new File(getExportDirectory(), randomUUID(), fileName);
    file.create({ intermediates: true });
    return {
      appendBytes: async (bytes) => file.write(bytes, { append: true }),
      close: async () => file.uri,
    };
  },
  async deleteFilesOlderThan(timestamp) {
    const exportDirectory = getExportDirectory();
    if (!exportDirectory.exists) return;
    for (const entry of exportDirectory.list()) {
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
    return {
      name,
      byteLength: file.size,
      async readBytes(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },
};
