import { parseReading } from '@inkgrid/core';
import type { SearchEntry, SearchWord } from './searchEntries';
import { encodeTerms, type Term, type TermLines } from './termLines';

/** A word is found by its own syllables and by its characters' readings: 哪儿 by `nar` and by `naer`. */
export function createPinyinTerms(entries: readonly SearchEntry[], words: readonly SearchWord[]): TermLines {
  return encodeTerms(
    words.flatMap(({ pinyin, entryIndices }) => {
      const keys = new Set([
        pinyin.map((reading) => parseReading(reading).spelling).join(''),
        entryIndices.map((index) => entries[index].spelling).join(''),
      ]);
      return [...keys].map((key): Term => [key, entryIndices]);
    }),
  );
}
