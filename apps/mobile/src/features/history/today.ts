import { getLocalDay } from '@inkgrid/core';
import type { Clock } from '../../services/appServices';

/** The device's current local day, as the selectors take it. */
export function getToday(clock: Clock): number {
  const now = clock.now();
  return getLocalDay(now, clock.getUtcOffsetMinutes(now));
}
