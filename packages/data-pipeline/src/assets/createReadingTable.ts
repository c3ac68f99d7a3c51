import type { ReadingTable, Word } from '@inkgrid/core';
import type { AssetSources } from './assetSources';
import { groupValues } from '../collections';

/** About the number of words in the corpus that the frequencies come from. */
const CORPUS_SIZE = 60_000_000;
/** The corpus undercounts children's words, and has none of some that the textbooks teach. */
const MIN_WORD_FREQUENCY = 50;
/** Most phrases are not in the corpus. This count outweighs a phrase's parts, but not two common words that it straddles. */
const MIN_PHRASE_FREQUENCY = 1000;
const COST_SCALE = 4;

/** The negative log probability of a word, so that the likeliest split of a text has the least total cost. */
function calculateCost(frequency: number): number {
  return Math.round(COST_SCALE * Math.log(CORPUS_SIZE / frequency));
}

export function createReadingTable(sources: AssetSources): ReadingTable {
  const { characters, words, phrases, getWordFrequency } = sources;
  const commonestReadings = new Map(characters.map(({ code, pinyin }) => [code, pinyin[0] ?? '']));
  const countedPhrases = phrases.map((phrase) => ({
    ...phrase,
    frequency: Math.max(getWordFrequency(phrase.text), MIN_PHRASE_FREQUENCY),
  }));
  const wordsByText = new Map([...words, ...countedPhrases].map((word) => [word.text, word]));
  const wordsByFirstCode = groupValues(
    [...wordsByText.values()].map((word) => [Array.from(word.text)[0], word]),
  );

  function encodeWord({ text, pinyin, frequency }: Word & { frequency: number }): string {
    const isRegular = Array.from(text).every((code, index) => commonestReadings.get(code) === pinyin[index]);
    const cost = calculateCost(Math.max(frequency, MIN_WORD_FREQUENCY));
    return [text, cost, ...(isRegular ? [] : pinyin)].join(' ');
  }

  return [...commonestReadings].map(([code, reading]) => {
    const singleEntry = [code, calculateCost(getWordFrequency(code) + 1), reading].join(' ');
    return [singleEntry, ...(wordsByFirstCode.get(code) ?? []).map(encodeWord)].join('|');
  });
}
