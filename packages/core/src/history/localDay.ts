const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** The local calendar date of `timestamp`, as days since 1970-01-01. */
export function getLocalDay(timestamp: number, utcOffsetMinutes: number): number {
  return Math.floor((timestamp + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** `month` counts from 1; `weekday` counts from 0 for Sunday. */
export function getCalendarDate(localDay: number): {
  year: number;
  month: number;
  day: number;
  weekday: number;
} {
  const date = new Date(localDay * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
}
