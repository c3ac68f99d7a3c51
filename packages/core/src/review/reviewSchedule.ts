/** Days until the next review after the first, second, … pass. The last interval repeats. */
const INTERVALS_DAYS = [1, 2, 4, 7, 15, 30];
/** Time zones span 26 hours, so travel can move the local date back by two days. */
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

/** Null means due at once: the character was just added or failed. */
export type ReviewSchedule = { passCount: number; lastPassDay: number } | null;

/** Zero when the review is due. `today` is a local day. */
export function countDaysUntilReview(schedule: ReviewSchedule, today: number): number {
  if (schedule === null) return 0;
  const elapsedDays = today - schedule.lastPassDay;
  // A pass dated further in the future came from a wrong clock, and would postpone the review indefinitely.
  if (elapsedDays < -MAX_TIME_ZONE_SHIFT_DAYS) return 0;
  const intervalDays = INTERVALS_DAYS[Math.min(schedule.passCount, INTERVALS_DAYS.length) - 1];
  return Math.max(0, intervalDays - elapsedDays);
}

export function isReviewDue(schedule: ReviewSchedule, today: number): boolean {
  return countDaysUntilReview(schedule, today) === 0;
}

/** A pass counts only when the review is due, so repeating a character on one day does not skip intervals. */
export function recordReviewPass(schedule: ReviewSchedule, today: number): ReviewSchedule {
  if (!isReviewDue(schedule, today)) return schedule;
  return { passCount: (schedule?.passCount ?? 0) + 1, lastPassDay: today };
}
