import { describe, expect, it } from 'vitest';
import { getCalendarDate, getLocalDay } from '.';

describe('local days', () => {
  it.each([
    [480, { year: 2027, month: 1, day: 1, weekday: 5 }],
    [479, { year: 2026, month: 12, day: 31, weekday: 4 }],
    [-720, { year: 2026, month: 12, day: 31, weekday: 4 }],
  ])('dates 16:00 UTC on 2026-12-31 at an offset of %i minutes', (utcOffsetMinutes, expectedDate) => {
    expect(getCalendarDate(getLocalDay(Date.UTC(2026, 11, 31, 16), utcOffsetMinutes))).toEqual(expectedDate);
  });
});
