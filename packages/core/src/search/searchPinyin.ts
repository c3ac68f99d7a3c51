import type { PinyinQuery } from '../pinyin';
import type { PinyinTables } from './pinyinTables';
import type { Postings } from './searchTables';
import { completeTerms, findTerms } from './termTable';

const MAX_COMPLETION_COUNT = 30;

/** Null when `word` has no syllable end at one of the query's boundaries. */
function countToneMismatches(tables: PinyinTables, query: PinyinQuery, word: Postings): number | null {
  const syllables = word.map(tables.getSyllable);
  let length = 0;
  const endOffsets = syllables.map(({ spelling }) => (length += spelling.length));
  if (!query.boundaries.every((offset) => endOffsets.includes(offset))) return null;
  return query.tones.filter(
    ({ offset, tone }) => syllables[endOffsets.findIndex((endOffset) => offset <= endOffset)]?.tone !== tone,
  ).length;
}

function rankWords(tables: PinyinTables, query: PinyinQuery, words: Postings[]): Postings[] {
  const wordsByMismatchCount: Postings[][] = [];
  for (const word of words) {
    const mismatchCount = countToneMismatches(tables, query, word);
    if (mismatchCount !== null) (wordsByMismatchCount[mismatchCount] ??= []).push(word);
  }
  return wordsByMismatchCount.flat();
}

export function findWords(tables: PinyinTables, query: PinyinQuery): Postings[] {
  return rankWords(tables, query, findTerms(tables.words, query.letters));
}

export function findSyllable(tables: PinyinTables, query: PinyinQuery): Postings {
  if (query.boundaries.length > 0 || query.tones.length > 1) return [];
  const postings = tables.bySpelling.get(query.letters) ?? [];
  if (query.tones.length === 0) return postings;
  const hasTone = (entryIndex: number): boolean =>
    tables.getSyllable(entryIndex).tone === query.tones[0].tone;
  return postings.filter(hasTone).concat(postings.filter((entryIndex) => !hasTone(entryIndex)));
}

/** The characters that read as `query`, then those of each word that does. */
export function searchPinyin(tables: PinyinTables, query: PinyinQuery): Postings {
  return findSyllable(tables, query).concat(...findWords(tables, query));
}

/** The characters of the longer syllables that start with `query`, commonest first. */
export function completeSyllable(tables: PinyinTables, query: PinyinQuery): Postings {
  const completions = tables.byPrefix.get(query.letters);
  if (!completions || query.boundaries.length > 0 || query.tones.length > 0) return [];
  // A typed array sorts numerically without calling a comparator, which is slow without a JIT.
  return Array.from(new Uint32Array(([] as number[]).concat(...completions)).sort());
}

export function completeWord(tables: PinyinTables, query: PinyinQuery): Postings {
  return rankWords(tables, query, completeTerms(tables.words, query.letters, MAX_COMPLETION_COUNT)).flat();
}
