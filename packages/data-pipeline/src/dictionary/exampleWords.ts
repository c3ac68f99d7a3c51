import type { Word } from '@inkgrid/core';

import { computeOnce, sortByScore } from '../collections';
import { parseWords } from '../curriculum/wordCells';
import { readTableRows } from '../tableFile';
import { convertToWord, findWordsWithCharacter, isModernWord } from './lexicon';
import { findWordWithReading } from './readings';
import { calculateDifficulty } from './wordDifficulty';

const MAX_EXAMPLE_COUNT = 6;
/** A character that is in no modern word shows this many rare ones, if the corpus has them. */
const MAX_RARE_EXAMPLE_COUNT = 2;

const getPreferredWords = computeOnce(
  () =>
    new Map(readTableRows('dictionary/dictationWords.tsv').map(([code, cell]) => [code, parseWords(cell)])),
);

/** The words that `dictationWords.tsv` puts before the dictionary's for `code`. */
export function findPreferredWords(code: string): Word[] {
  return getPreferredWords().get(code) ?? [];
}

function listDictionaryWords(code: string): Word[] {
  const words = findWordsWithCharacter(code);
  const modernWords = words.filter(isModernWord);
  return modernWords.length > 0
    ? sortByScore(modernWords, (word) => calculateDifficulty(word, code))
    : words.filter((word) => word.frequency > 0).slice(0, MAX_RARE_EXAMPLE_COUNT);
}

/** The easiest words with `code`, easiest first, among them one for each of its `readings` that has a word. */
export function selectExampleWords(code: string, readings: readonly string[]): Word[] {
  const preferredWords = findPreferredWords(code);
  const candidates = [
    ...preferredWords,
    ...listDictionaryWords(code).filter((word) => !preferredWords.some(({ text }) => text === word.text)),
  ];
  const readingExamples = readings.flatMap((reading) => findWordWithReading(candidates, code, reading) ?? []);
  const selectedWords = [...new Set([...readingExamples, ...candidates])].slice(0, MAX_EXAMPLE_COUNT);
  return candidates.filter((word) => selectedWords.includes(word)).map(convertToWord);
}
