import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from './appServices';
import { expoAssetReader } from './expoAssetReader';
import { expoFilePicker, expoFileSharer, expoTemporaryFileStore } from './expoFiles';
import { expoNetworkMonitor } from './expoNetworkMonitor';
import { expoPrinter } from './expoPrinter';
import { expoSpeechSynthesizer } from './expoSpeechSynthesizer';
import { createHttpDefinitionSource } from './httpDefinitionSource';

export function createDeviceServices(): AppServices {
  const definitionEndpoint = process.env.EXPO_PUBLIC_DEFINITION_ENDPOINT;
  return {
    definitionSource: definitionEndpoint ? createHttpDefinitionSource(definitionEndpoint) : null,
    printer: expoPrinter,
    fileSharer: expoFileSharer,
    filePicker: expoFilePicker,
    temporaryFileStore: expoTemporaryFileStore,
    speechSynthesizer: expoSpeechSynthesizer,
    networkMonitor: expoNetworkMonitor,
    keyValueStorage: AsyncStorage,
    assetReader: expoAssetReader,
    clock: {
      now: () => Date.now(),
      getUtcOffsetMinutes: (timestamp) => -new Date(timestamp).getTimezoneOffset(),
    },
    idGenerator: { createUuid: randomUUID },
  };
}
