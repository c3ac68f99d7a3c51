import type { Word } from '@inkgrid/core';

import { findWordsWithCharacter, getLexicon, isModernWord, type LexiconWord } from './lexicon';
import { findWordWithReading } from './readings';

const MAX_EXAMPLE_COUNT = 6;
const WORD_LIST_LENGTH = 30_000;
/** A character that is in no modern word shows this many rare ones, if the corpus has them. */
const MAX_RARE_EXAMPLE_COUNT = 2;

export function convertToWord({ text, pinyin }: Word): Word {
  return { text, pinyin };
}

function listCandidates(code: string): LexiconWord[] {
  const words = findWordsWithCharacter(code);
  const modernWords = words.filter(isModernWord);
  return modernWords.length > 0
    ? modernWords
    : words.filter((word) => word.frequency > 0).slice(0, MAX_RARE_EXAMPLE_COUNT);
}

/** The best words with `code`, among them one for each of its `readings` that has a word. */
export function selectExampleWords(code: string, readings: readonly string[]): Word[] {
  const candidates = listCandidates(code);
  const readingExamples = readings.flatMap((reading) => findWordWithReading(candidates, code, reading) ?? []);
  const selectedWords = [...new Set([...readingExamples, ...candidates])].slice(0, MAX_EXAMPLE_COUNT);
  return candidates.filter((word) => selectedWords.includes(word)).map(convertToWord);
}

/** The textbook and HSK words and the commoner dictionary words, commonest first. */
export function loadWordList(): Word[] {
  return getLexicon()
    .slice(0, WORD_LIST_LENGTH)
    .sort((a, b) => b.frequency - a.frequency)
    .map(convertToWord);
}
