import type { ReadingTable } from '@inkgrid/core';
import type { AssetSources, CountedWord } from './assetSources';
import { groupValues } from './groupValues';

/** About the number of words in the corpus that the frequencies come from. */
const CORPUS_SIZE = 60_000_000;
/** The corpus undercounts children's words, and has none of some that the textbooks teach. */
const MIN_WORD_FREQUENCY = 50;
const COST_SCALE = 4;

/** The negative log probability of a word, so that the likeliest split of a text has the least total cost. */
function calculateCost(frequency: number): number {
  return Math.round(COST_SCALE * Math.log(CORPUS_SIZE / frequency));
}

export function createReadingTable({ characters, words, getSingleFrequency }: AssetSources): ReadingTable {
  const commonestReadings = new Map(characters.map(({ code, pinyin }) => [code, pinyin[0] ?? '']));
  const wordsByFirstCode = groupValues(words.map((word) => [Array.from(word.text)[0], word]));

  function encodeWord({ text, pinyin, frequency }: CountedWord): string {
    const isRegular = Array.from(text).every((code, index) => commonestReadings.get(code) === pinyin[index]);
    const cost = calculateCost(Math.max(frequency, MIN_WORD_FREQUENCY));
    return [text, cost, ...(isRegular ? [] : pinyin)].join(' ');
  }

  return [...commonestReadings].map(([code, reading]) => {
    const singleEntry = [code, calculateCost(getSingleFrequency(code) + 1), reading].join(' ');
    return [singleEntry, ...(wordsByFirstCode.get(code) ?? []).map(encodeWord)].join('|');
  });
}
