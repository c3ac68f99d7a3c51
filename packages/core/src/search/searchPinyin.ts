import { slicePinyinQuery, type PinyinQuery, type Syllable } from '../pinyin';
import { mergePostings, type Postings } from './postings';
import { completeTerms, findTerms, type TermTable } from './termTable';

const MAX_COMPLETION_COUNT = 30;
const MAX_SYLLABLE_LETTERS = 'zhuang'.length;
/** The longest word that a phrase is split into; four syllables rarely have more letters. */
const MAX_PHRASE_PART_LETTERS = 16;

export interface PinyinTables {
  bySpelling: ReadonlyMap<string, Postings>;
  words: TermTable;
  getSyllable(entryIndex: number): Syllable;
}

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

function findWords(tables: PinyinTables, query: PinyinQuery): Postings[] {
  return rankWords(tables, query, findTerms(tables.words, query.letters));
}

function findSyllable(tables: PinyinTables, query: PinyinQuery): Postings {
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

/** The longer syllables that start with `query`. `lu` also leads to `lü`, which is typed `lu:`. */
export function completeSyllable(tables: PinyinTables, query: PinyinQuery): Postings {
  if (query.boundaries.length > 0 || query.tones.length > 0) return [];
  const { letters } = query;
  const umlautLetters = letters.replace(/^([ln])u$/, '$1v');
  const completions: Postings[] = [];
  tables.bySpelling.forEach((postings, spelling) => {
    if (spelling[0] !== letters[0] || spelling === letters) return;
    if (spelling.startsWith(letters) || spelling.startsWith(umlautLetters)) completions.push(postings);
  });
  return mergePostings(completions);
}

export function completeWord(tables: PinyinTables, query: PinyinQuery): Postings {
  return rankWords(tables, query, completeTerms(tables.words, query.letters, MAX_COMPLETION_COUNT)).flat();
}

/** For each offset of `letters`, whether the letters from there on are whole syllables. */
function markSyllableStarts(tables: PinyinTables, letters: string): boolean[] {
  const isStart = new Array<boolean>(letters.length + 1).fill(false);
  isStart[letters.length] = true;
  for (let start = letters.length - 1; start >= 0; start--) {
    for (let end = start + 1; end <= start + MAX_SYLLABLE_LETTERS && !isStart[start]; end++) {
      isStart[start] = isStart[end] && tables.bySpelling.has(letters.slice(start, end));
    }
  }
  return isStart;
}

/** Splits a phrase such as `wo ai ni` by longest match, and takes the commonest word or character of each part. */
export function searchPhrase(tables: PinyinTables, query: PinyinQuery): Postings {
  const { letters } = query;
  const isStart = markSyllableStarts(tables, letters);
  const matches: number[] = [];
  for (let start = 0; start < letters.length;) {
    let end = Math.min(start + MAX_PHRASE_PART_LETTERS, letters.length) + 1;
    let match: Postings = [];
    while (match.length === 0) {
      if (--end === start) return [];
      if (isStart[end]) match = findBestMatch(tables, query, start, end);
    }
    matches.push(...match);
    start = end;
  }
  return matches;
}

function findBestMatch(tables: PinyinTables, query: PinyinQuery, start: number, end: number): Postings {
  const letters = query.letters.slice(start, end);
  const words = findTerms(tables.words, letters);
  if (words.length === 0 && !tables.bySpelling.has(letters)) return [];
  const part = slicePinyinQuery(query, start, end);
  const characters = findSyllable(tables, part);
  return characters.length > 0 ? [characters[0]] : (rankWords(tables, part, words)[0] ?? []);
}
