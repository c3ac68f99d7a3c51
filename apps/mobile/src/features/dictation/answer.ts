import { type ListItem, PASSING_SCORE, type StrokeResult } from '@inkgrid/core';

/** The outcome of one question. */
export interface Answer {
  item: ListItem;
  score: number;
  isGivenUp: boolean;
  /** Empty when the ink is not loaded. */
  strokeResults: readonly StrokeResult[];
}

/** One for each question so far; null for a character without stroke data. */
export type Outcomes = readonly (Answer | null)[];

export function isPassingAnswer({ score }: Pick<Answer, 'score'>): boolean {
  return score >= PASSING_SCORE;
}
