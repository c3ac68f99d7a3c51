import { parseReading, type Character } from '@inkgrid/core';
import type { CountedWord } from '../dictionary';
import { groupValues } from '../collections';

/** One reading of one character. */
export interface SearchEntry {
  character: Character;
  reading: string;
  spelling: string;
  tone: number;
}

export interface SearchWord extends CountedWord {
  /** The entry of each character, with the reading that it has in the word. */
  entryIndices: readonly number[];
}

/** Ranks each reading that some word has, keyed by code and reading, by the total frequency of those words. */
function rankReadings(words: readonly CountedWord[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { text, pinyin, frequency } of words) {
    for (const key of Array.from(text, (code, index) => code + pinyin[index])) {
      totals.set(key, (totals.get(key) ?? 0) + frequency);
    }
  }
  return new Map(
    [...totals].sort(([, first], [, second]) => second - first).map(([key], rank) => [key, rank]),
  );
}

/**
 * Lists every reading of every character, commonest first. A further reading is ranked by the words that have
 * it, so that 说 is not the first result for `shui`.
 */
export function listSearchEntries(
  characters: readonly Character[],
  words: readonly CountedWord[],
): SearchEntry[] {
  const readingRanks = rankReadings(words);
  return characters
    .flatMap((character, rank) =>
      (character.pinyin.length > 0 ? character.pinyin : ['']).map((reading, readingIndex) => {
        const readingRank = readingRanks.get(character.code + reading) ?? readingRanks.size + rank;
        return {
          entry: { character, reading, ...parseReading(reading) },
          rank: readingIndex === 0 ? rank : Math.max(rank, readingRank),
        };
      }),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** A word with a character outside `entries` is left out. */
export function listSearchWords(
  entries: readonly SearchEntry[],
  words: readonly CountedWord[],
): SearchWord[] {
  const indicesByCode = groupValues(entries.map(({ character }, entryIndex) => [character.code, entryIndex]));

  /** A word may have a neutral tone, or the r of 儿, that is not among the character's readings. */
  function findEntryIndex(code: string, reading: string): number {
    const indices = indicesByCode.get(code)!;
    return (
      indices.find((index) => entries[index].reading === reading) ??
      indices.find((index) => entries[index].spelling === parseReading(reading).spelling) ??
      indices[0]
    );
  }

  return words
    .filter(({ text }) => Array.from(text).every((code) => indicesByCode.has(code)))
    .map((word) => ({
      ...word,
      entryIndices: Array.from(word.text, (code, index) => findEntryIndex(code, word.pinyin[index])),
    }));
}
