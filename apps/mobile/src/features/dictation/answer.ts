import { type ListItem, PASSING_SCORE, type StrokeResult } from '@inkgrid/core';

/** The outcome of one question. */
export interface Answer {
  item: ListItem;
  score: number;
  isGivenUp: boolean;
  /** Empty when the ink is not loaded. */
  strokeResults: readonly StrokeResult[];
}

export function isPassingAnswer({ score }: Pick<Answer, 'score'>): boolean {
  return score >= PASSING_SCORE;
}
