import type { AppServices, ReadableFile } from '../../src/services/appServices';

function pickFile(): Promise<ReadableFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files![0];
      resolve({
        name: file.name,
        byteLength: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      });
    };
    input.click();
  });
}

/** Stand-ins for what a browser lacks. Sharing downloads the file; printing is refused; speech is silent. */
export function createBrowserServices(): Partial<AppServices> {
  const files = new Map<string, File>();
  return {
    temporaryFileStore: {
      async createFile(fileName) {
        const chunks: BlobPart[] = [];
        return {
          appendBytes: async (bytes) => void chunks.push(bytes.slice()),
          async close() {
            const file = new File(chunks, fileName);
            const uri = URL.createObjectURL(file);
            files.set(uri, file);
            return uri;
          },
        };
      },
      async deleteFilesOlderThan(timestamp) {
        for (const [uri, file] of files) {
          if (file.lastModified >= timestamp) continue;
          URL.revokeObjectURL(uri);
          files.delete(uri);
        }
      },
    },
    fileSharer: {
      async shareFile(uri) {
        Object.assign(document.createElement('a'), { href: uri, download: files.get(uri)?.name }).click();
      },
    },
    printer: { printPdf: () => Promise.reject(new Error('The browser preview has no printer')) },
    filePicker: { pickFile },
    speechSynthesizer: { hasChineseVoice: async () => true, speak: () => {}, stop: () => {} },
  };
}
