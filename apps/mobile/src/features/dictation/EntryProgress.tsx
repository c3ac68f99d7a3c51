import type { Question } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { ProgressBar, ProgressSegments } from '../../components/Progress';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import type { ColorName } from '../../theme/tokens';
import { isPassingAnswer } from './answer';

const MAX_SEGMENT_COUNT = 40;
/** The colour of a failure's notice. The error red is too close to the current segment's terracotta. */
const FAILURE_COLOR = 'hint';

/** One for each question so far; null for a skipped question. */
export type Scores = readonly (number | null)[];

export function countEntries(questions: readonly Question[]): number {
  return questions[questions.length - 1].entryIndex + 1;
}

interface Props {
  questions: readonly Question[];
  scores: Scores;
  entryIndex: number;
}

/** One segment for each item or word. A word fails with any of its characters. */
export function EntryProgress({ questions, scores, entryIndex }: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const entryCount = countEntries(questions);
  if (entryCount === 1) return null;
  if (entryCount > MAX_SEGMENT_COUNT)
    return <ProgressBar label={strings.progressLabel} fraction={entryIndex / entryCount} />;

  const segmentColors = new Array<ColorName>(entryCount).fill('ghost');
  scores.forEach((score, questionIndex) => {
    const index = questions[questionIndex].entryIndex;
    if (score !== null && segmentColors[index] !== FAILURE_COLOR)
      segmentColors[index] = isPassingAnswer({ score }) ? 'success' : FAILURE_COLOR;
  });
  segmentColors[entryIndex] = 'accent';
  return <ProgressSegments segmentColors={segmentColors} />;
}
