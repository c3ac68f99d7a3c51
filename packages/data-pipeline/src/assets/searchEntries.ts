import { parseReading, type Character, type Word } from '@inkgrid/core';

/** One reading of one character. */
export interface SearchEntry {
  character: Character;
  reading: string;
  spelling: string;
  tone: number;
}

/** Zipf's law: an item's frequency is about inversely proportional to its rank plus an offset. */
const WORD_RANK_OFFSET = 100;
const CHARACTER_RANK_OFFSET = 10;
/** The share of a character's use given to a reading that no word has. */
const MIN_READING_SHARE = 0.002;

/** Estimates the use of each character, keyed by its code, and of each reading, keyed by code and reading. */
function sumWordFrequencies(words: readonly Word[]): Map<string, number> {
  const frequencies = new Map<string, number>();
  words.forEach((word, rank) => {
    const keys = Array.from(word.text).flatMap((code, index) => [code, code + word.pinyin[index]]);
    for (const key of keys) frequencies.set(key, (frequencies.get(key) ?? 0) + 1 / (rank + WORD_RANK_OFFSET));
  });
  return frequencies;
}

/**
 * Lists every reading of every character, commonest first. A further reading is ranked by its share of the
 * character's words, so that 说 is not the first result for `shui`.
 */
export function listSearchEntries(characters: readonly Character[], words: readonly Word[]): SearchEntry[] {
  const frequencies = sumWordFrequencies(words);
  const getShare = (code: string, reading: string): number =>
    Math.max((frequencies.get(code + reading) ?? 0) / (frequencies.get(code) ?? 1), MIN_READING_SHARE);

  return characters
    .flatMap((character, rank) =>
      (character.pinyin.length > 0 ? character.pinyin : ['']).map((reading, readingIndex) => ({
        entry: { character, reading, ...parseReading(reading) },
        rank: (rank + CHARACTER_RANK_OFFSET) / (readingIndex === 0 ? 1 : getShare(character.code, reading)),
      })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}
