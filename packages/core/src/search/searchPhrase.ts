import { slicePinyinQuery, type PinyinQuery } from '../pinyin';
import type { PinyinTables } from './pinyinTables';
import type { Postings } from './searchTables';
import { completeSyllable, findSyllable, findWords } from './searchPinyin';

const MAX_WORD_SYLLABLES = 4;
const MAX_SYLLABLE_LETTERS = 'zhuang'.length;

/** Splits the query's letters into syllables, longest first, and returns their end offsets; null if it cannot. */
function findSyllableEnds(tables: PinyinTables, { letters, boundaries }: PinyinQuery): number[] | null {
  const isBoundary = new Set(boundaries);
  const endsByStart = new Map([[letters.length, letters.length]]);
  for (let start = letters.length - 1; start >= 0; start--) {
    for (let end = start + 1; end <= start + MAX_SYLLABLE_LETTERS; end++) {
      if (endsByStart.has(end) && tables.bySpelling.has(letters.slice(start, end)))
        endsByStart.set(start, end);
      if (isBoundary.has(end)) break;
    }
  }
  if (!endsByStart.has(0)) return null;
  const ends: number[] = [];
  for (let end = 0; end < letters.length; ends.push(end)) end = endsByStart.get(end)!;
  return ends;
}

/** Takes the commonest word or character at each position of the query, by longest match. */
function matchSyllables(tables: PinyinTables, query: PinyinQuery, syllableEnds: readonly number[]): Postings {
  const offsets = [0, ...syllableEnds];
  const matches: number[] = [];
  for (let index = 0; index < syllableEnds.length;) {
    const sliceSyllables = (count: number): PinyinQuery =>
      slicePinyinQuery(query, offsets[index], offsets[index + count]);
    let count = Math.min(MAX_WORD_SYLLABLES, syllableEnds.length - index);
    while (count > 1 && findWords(tables, sliceSyllables(count)).length === 0) count--;
    const part = sliceSyllables(count);
    matches.push(...(count > 1 ? findWords(tables, part)[0] : findSyllable(tables, part).slice(0, 1)));
    index += count;
  }
  return matches;
}

/** The characters of a phrase such as `wo ai ni`. A last syllable that is still being typed is passed over. */
export function searchPhrase(tables: PinyinTables, query: PinyinQuery): Postings {
  const syllableEnds = findSyllableEnds(tables, query);
  if (syllableEnds) return matchSyllables(tables, query, syllableEnds);

  const lastBoundary = query.boundaries.at(-1) ?? 0;
  const lastPart = slicePinyinQuery(query, lastBoundary, query.letters.length);
  const typedPart = slicePinyinQuery(query, 0, lastBoundary);
  const typedEnds = findSyllableEnds(tables, typedPart);
  return typedEnds && completeSyllable(tables, lastPart).length > 0
    ? matchSyllables(tables, typedPart, typedEnds)
    : [];
}
