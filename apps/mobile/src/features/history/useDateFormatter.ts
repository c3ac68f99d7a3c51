import { getLocalDay } from '@inkgrid/core';
import { dateStrings } from '../../locales/dates';
import { useStrings } from '../../locales/stringTable';
import { useServices } from '../../services/ServicesContext';
import { useToday } from './useToday';

/** Returns the function that names a timestamp's local day: `Today`, `Yesterday` or its date. */
export function useDateFormatter(): (timestamp: number) => string {
  const strings = useStrings(dateStrings);
  const { clock } = useServices();
  const today = useToday();
  return (timestamp) => strings.date(getLocalDay(timestamp, clock.getUtcOffsetMinutes(timestamp)), today);
}
