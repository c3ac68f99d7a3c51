import { z } from 'zod';
import { createTable } from '../../store/table';

/**
 * Marks the owners whose keys must be removed unless a profile refers to them. A marker is stored before a
 * deletion, reset or restore begins, so that the next launch can clean up after a kill.
 */
export const cleanupTable = createTable({
  name: 'cleanup',
  rowSchema: z.object({ ownerId: z.string().regex(/^[\da-f-]{36}(\/history-\d+)?$/) }),
  maxPageLength: 100_000,
  getRowId: (marker) => marker.ownerId,
});
