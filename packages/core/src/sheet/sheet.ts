import type { Word } from '../data';
import type { Grid } from '../geometry';

export const MAX_SHEET_CHARACTER_COUNT = 60;
export const MAX_TRACE_ROW_COUNT = 8;
/** One row of standard cells. A word is never broken across rows. */
export const MAX_SHEET_WORD_LENGTH = 12;

export interface SheetOptions {
  /** `tracing` has one block for each character; `words` is 看拼音写词语. */
  kind: 'tracing' | 'words';
  grid: Grid;
  cellSize: 'standard' | 'large';
  /** This and the next three options apply to `tracing` only. */
  traceRows: number;
  modelStyle: 'faint' | 'hidden';
  showPinyin: boolean;
  leftHanded: boolean;
  /** Applies to `words` only. */
  includeAnswers: boolean;
}

/** The printed text that follows the app's language. */
export interface SheetLabels {
  /** Each is followed by a line to write on, such as class, name and date. */
  headerFields: readonly string[];
  /** Follows the title on an answer page. */
  answerSuffix: string;
  formatStrokeCount(strokeCount: number): string;
}

export interface Sheet extends SheetOptions {
  title: string;
  /** A `tracing` sheet ignores the word boundaries. */
  words: readonly Word[];
  labels: SheetLabels;
}
