import type { Clock } from '../../src/services/appServices';

export interface FakeClock extends Clock {
  /** A negative duration sets the clock back. */
  advance(durationMs: number): void;
  setUtcOffsetMinutes(utcOffsetMinutes: number): void;
}

/** Stands still between calls of `advance`. By default it is 18:00 on Monday 2026-09-14 in China. */
export function createFakeClock(
  startTime = Date.UTC(2026, 8, 14, 10),
  initialUtcOffsetMinutes = 480,
): FakeClock {
  let time = startTime;
  let offsetMinutes = initialUtcOffsetMinutes;
  return {
    now: () => time,
    getUtcOffsetMinutes: () => offsetMinutes,
    advance(durationMs) {
      time += durationMs;
    },
    setUtcOffsetMinutes(utcOffsetMinutes) {
      offsetMinutes = utcOffsetMinutes;
    },
  };
}
