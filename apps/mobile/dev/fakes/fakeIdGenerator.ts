import type { IdGenerator } from '../../src/services/appServices';

/** Yields valid version 4 UUIDs in sequence, so that a run is reproducible. */
export function createFakeIdGenerator(firstSerialNumber = 1): IdGenerator {
  let serialNumber = firstSerialNumber;
  return { createUuid: () => `00000000-0000-4000-8000-${String(serialNumber++).padStart(12, '0')}` };
}
