import { DAY_MS } from '@inkgrid/core';
import type { AppServices } from './appServices';

/** A print job or a chat app may read a file long after its dialog has closed. */
const TEMPORARY_FILE_LIFETIME_MS = DAY_MS;

/** Never rejects: a failed cleanup must not stop an export, and the next export repeats it. */
export async function deleteExpiredFiles({ temporaryFileStore, clock }: AppServices): Promise<void> {
  await temporaryFileStore.deleteFilesOlderThan(clock.now() - TEMPORARY_FILE_LIFETIME_MS).catch(() => {});
}
