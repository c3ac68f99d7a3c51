import { createSheetFileName, type SheetLayout } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { AppServices } from '../../services/appServices';
import { deleteExpiredFiles } from '../../services/deleteExpiredFiles';
import { useServices } from '../../services/ServicesContext';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { requirePdfModule } from './requirePdfModule';

const YIELD_INTERVAL_MS = 40;

type Destination = 'printer' | 'shareSheet';
type FailureReason = 'creationFailed' | 'diskFull' | 'sharingUnavailable';

type ExportState =
  | { status: 'idle' }
  | { status: 'creating'; fraction: number }
  | { status: 'printRefused' }
  | { status: 'failed'; reason: FailureReason };

/** Reports progress and lets the screen render between pages, at most once in `YIELD_INTERVAL_MS`. */
async function createPdfBytes(
  layout: SheetLayout,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  let nextYieldMs = -Infinity;
  async function reportProgress(fraction: number): Promise<void> {
    if (performance.now() < nextYieldMs) return;
    onProgress(fraction);
    await yieldToEventLoop();
    nextYieldMs = performance.now() + YIELD_INTERVAL_MS;
  }
  await reportProgress(0);
  return requirePdfModule().createSheetPdf(layout, reportProgress);
}

/** Returns the file's URI. */
async function writeTemporaryFile(
  fileName: string,
  bytes: Uint8Array,
  services: AppServices,
): Promise<string> {
  await deleteExpiredFiles(services);
  const file = await services.temporaryFileStore.createFile(fileName);
  await file.appendBytes(bytes);
  return file.close();
}

/** Writes a layout as a PDF and hands it to the printer or the share sheet. A refused print is shared instead. */
export function useSheetExport(): [
  ExportState,
  (layout: SheetLayout, destination: Destination) => Promise<void>,
] {
  const services = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function exportSheet(layout: SheetLayout, destination: Destination): Promise<void> {
    let failureReason: FailureReason = 'creationFailed';
    try {
      const bytes = await createPdfBytes(layout, (fraction) => setState({ status: 'creating', fraction }));
      failureReason = 'diskFull';
      const uri = await writeTemporaryFile(createSheetFileName(layout.title), bytes, services);
      setState({ status: 'idle' });
      if (!navigation.isFocused()) return;
      if (destination === 'printer') {
        try {
          return await services.printer.printPdf(uri);
        } catch {
          setState({ status: 'printRefused' });
        }
      }
      failureReason = 'sharingUnavailable';
      await services.fileSharer.shareFile(uri, 'application/pdf');
    } catch {
      setState({ status: 'failed', reason: failureReason });
    }
  }

  return [state, exportSheet];
}
