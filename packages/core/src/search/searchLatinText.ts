import { parsePinyinQuery } from '../pinyin';
import type { PinyinTables } from './pinyinTables';
import type { Postings } from './searchTables';
import { completeEnglish, extractEnglishKeys, isCommonEntry, searchEnglish } from './searchEnglish';
import { searchPhrase } from './searchPhrase';
import { completeSyllable, completeWord, searchPinyin } from './searchPinyin';
import type { TermTable } from './termTable';

/** A tone, a ü or a syllable boundary says that a query is pinyin: `mǎn` is not the English `man`. */
const PINYIN_NOTATION = /[\d\u0300-\u036F]|u:|[a-z][^a-z]+[a-z]/i;

const LEADING_PINYIN_COUNT = 4;
const PROMOTED_ENGLISH_COUNT = 2;

/** For a query that is both, such as `sun`, the best English matches follow the first few pinyin matches. */
function mergeMatches(pinyinMatches: Postings, englishMatches: Postings): Postings {
  const promotedMatches = englishMatches
    .slice(0, PROMOTED_ENGLISH_COUNT)
    .filter((entryIndex) => isCommonEntry(entryIndex) && !pinyinMatches.includes(entryIndex));
  if (pinyinMatches.length === 0 || promotedMatches.length === 0) return pinyinMatches.concat(englishMatches);
  return pinyinMatches
    .slice(0, LEADING_PINYIN_COUNT)
    .concat(promotedMatches, pinyinMatches.slice(LEADING_PINYIN_COUNT), englishMatches);
}

/** Exact pinyin and English, then longer syllables. Guesses are offered only when those find nothing. */
export function searchLatinText(pinyinTables: PinyinTables, englishWords: TermTable, text: string): Postings {
  const query = parsePinyinQuery(text);
  if (query.letters === '') return [];
  const pinyinMatches = searchPinyin(pinyinTables, query);
  const isPinyin = pinyinMatches.length > 0 && PINYIN_NOTATION.test(text.normalize('NFKD'));
  const englishKeys = isPinyin ? [] : extractEnglishKeys(text);
  const englishMatches = searchEnglish(englishWords, englishKeys);
  const exactMatches = mergeMatches(pinyinMatches, englishMatches).concat(
    completeSyllable(pinyinTables, query),
  );

  const isSpacedPhrase = query.boundaries.length > 0 && pinyinMatches.length === 0;
  if (isSpacedPhrase) {
    const wordCompletions = completeWord(pinyinTables, query);
    const phraseMatches = wordCompletions.length > 0 ? wordCompletions : searchPhrase(pinyinTables, query);
    return phraseMatches.concat(exactMatches);
  }
  if (exactMatches.length > 0) return exactMatches;

  const completions = completeWord(pinyinTables, query).concat(completeEnglish(englishWords, query.letters));
  return completions.length > 0 ? completions : searchPhrase(pinyinTables, query);
}
