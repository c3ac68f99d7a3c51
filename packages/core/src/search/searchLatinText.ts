import { parsePinyinQuery } from '../pinyin';
import type { PinyinTables } from './pinyinTables';
import type { Postings } from './searchTables';
import { completeEnglish, extractEnglishKeys, searchEnglish } from './searchEnglish';
import { searchPhrase } from './searchPhrase';
import { completeSyllable, completeWord, searchPinyin } from './searchPinyin';
import type { TermTable } from './termTable';

/** A tone, a ü or a syllable boundary says that a query is pinyin: `mǎn` is not the English `man`. */
const PINYIN_NOTATION = /[\d\u0300-\u036F]|u:|[a-z][^a-z]+[a-z]/i;

/** Exact pinyin, then English, then longer syllables. Guesses are offered only when those find nothing. */
export function searchLatinText(pinyinTables: PinyinTables, englishWords: TermTable, text: string): Postings {
  const query = parsePinyinQuery(text);
  if (query.letters === '') return [];
  const pinyinMatches = searchPinyin(pinyinTables, query);
  const isPinyin = pinyinMatches.length > 0 && PINYIN_NOTATION.test(text.normalize('NFKD'));
  const englishKeys = isPinyin ? [] : extractEnglishKeys(text);
  const englishMatches = searchEnglish(englishWords, englishKeys);
  const exactMatches = pinyinMatches.concat(englishMatches, completeSyllable(pinyinTables, query));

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
