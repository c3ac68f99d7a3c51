import { ASSET_DIRECTORY } from '@inkgrid/data-pipeline';
import { readFileSync } from 'node:fs';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeIdGenerator } from '../fakes/fakeIdGenerator';
import { createMemoryFileStore } from '../fakes/memoryFiles';
import { createMemoryStorage } from '../fakes/memoryStorage';

const FONT_PATH = `${__dirname}/../../../../node_modules/@expo-google-fonts/andika/Andika_400Regular.ttf`;

/** An offline phone with empty storage and the real data. */
export function createTestServices() {
  const clock = createFakeClock();
  return {
    definitionSource: null,
    printer: { printPdf: jest.fn(async () => {}) },
    fileSharer: { shareFile: jest.fn(async () => {}) },
    filePicker: { pickFile: jest.fn(async () => null) },
    temporaryFileStore: createMemoryFileStore(clock),
    speechSynthesizer: { hasChineseVoice: async () => true, speak: jest.fn(), stop: jest.fn() },
    networkMonitor: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    keyValueStorage: createMemoryStorage(),
    assetReader: {
      // Synchronous reads finish within a step of the fake timers.
      readText: async (assetName) => readFileSync(`${ASSET_DIRECTORY}/${assetName}.inkdata`, 'utf8'),
      readPinyinFont: async () => new Uint8Array(readFileSync(FONT_PATH)),
    },
    clock,
    idGenerator: createFakeIdGenerator(),
  };
}
