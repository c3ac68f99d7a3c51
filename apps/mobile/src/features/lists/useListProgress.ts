import type { ListItem } from '@inkgrid/core';
import { useAppSelector } from '../appState/hooks';
import { selectWellWrittenCodes } from '../history/historySelectors';

export interface ListProgress {
  wellWrittenCount: number;
  /** The first character still to be written well, or 0 when there is none. */
  resumeIndex: number;
  isFinished: boolean;
}

export function useListProgress(items: readonly ListItem[]): ListProgress {
  const wellWrittenCodes = useAppSelector(selectWellWrittenCodes);
  const wellWrittenCount = items.filter((item) => wellWrittenCodes.has(item.code)).length;
  return {
    wellWrittenCount,
    resumeIndex: Math.max(
      0,
      items.findIndex((item) => !wellWrittenCodes.has(item.code)),
    ),
    isFinished: wellWrittenCount === items.length,
  };
}
