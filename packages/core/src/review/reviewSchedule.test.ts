import { describe, expect, it } from 'vitest';
import { countDaysUntilReview, isReviewDue, recordReviewPass } from '.';

const TODAY = 20_000;

describe('the review schedule', () => {
  it('is due at once before any pass', () => {
    expect(isReviewDue(null, TODAY)).toBe(true);
  });

  it('waits 1, 2, 4, 7, 15 and then always 30 days', () => {
    const intervals = [];
    let schedule = null;
    for (let day = TODAY; intervals.length < 7; day += intervals.at(-1)) {
      schedule = recordReviewPass(schedule, day);
      intervals.push(countDaysUntilReview(schedule, day));
    }

    expect(intervals).toEqual([1, 2, 4, 7, 15, 30, 30]);
  });

  it('ignores a pass before the review is due', () => {
    const schedule = { passCount: 3, lastPassDay: TODAY };

    expect(recordReviewPass(schedule, TODAY + 3)).toEqual(schedule);
  });

  it('counts the next interval from a late pass', () => {
    const schedule = recordReviewPass({ passCount: 1, lastPassDay: TODAY }, TODAY + 10);

    expect(countDaysUntilReview(schedule, TODAY + 10)).toBe(2);
  });

  it('is not due when travel moves the date back', () => {
    expect(isReviewDue({ passCount: 1, lastPassDay: TODAY }, TODAY - 1)).toBe(false);
  });

  it('is due when the last pass was dated by a clock set far ahead', () => {
    expect(isReviewDue({ passCount: 1, lastPassDay: TODAY + 365 }, TODAY)).toBe(true);
  });
});
