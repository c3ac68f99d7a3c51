/** Indices of entries, in the order in which results are listed. */
export type Postings = readonly number[];

export interface Radical {
  /** The main form, such as 水. */
  radical: string;
  /** The attached forms, such as 氵 and 氺. */
  forms: readonly string[];
  /** The stroke count of `attachedForm` where there is one, otherwise of `radical`. */
  strokeCount: number;
  /** Marks a second picker entry of `radical`, for a form with another stroke count: 氵 under three strokes. */
  attachedForm?: string;
}

/** In ascending order of count. */
export type PostingsByCount = readonly (readonly [count: number, Postings])[];

/**
 * The content of the search asset. An entry is one reading of one character, and entries are numbered
 * commonest first. Every table is a list of pairs, ready for `new Map`.
 */
export interface SearchTables {
  /** Each distinct reading, with its tone mark. */
  readings: readonly (readonly [reading: string, spelling: string, tone: number])[];
  /** One code point for each entry. A character's first entry has its commonest reading. */
  entryCodes: string;
  entryReadingIndices: readonly number[];
  entryStrokeCounts: readonly number[];
  bySpelling: readonly (readonly [spelling: string, Postings])[];
  byStrokeCount: PostingsByCount;
  radicals: readonly Radical[];
  byRadical: readonly (readonly [radical: string, all: Postings, byResidualCount: PostingsByCount])[];
  /**
   * The large tables stay text until a query needs a line of them. Each is grouped by `getGroupKey`, and a
   * group has one line `\n<key> <entry index> <entry index> …` for each term, commonest first.
   */
  pinyinWords: readonly (readonly [groupKey: string, lines: string])[];
  englishWords: readonly (readonly [groupKey: string, lines: string])[];
}

const GROUP_KEY_LENGTH = 3;

export function getGroupKey(key: string): string {
  return key.slice(0, GROUP_KEY_LENGTH);
}
