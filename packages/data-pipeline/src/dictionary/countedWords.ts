import type { Character, Word } from '@inkgrid/core';

import { readWordTable } from '../curriculum/wordCells';
import { getWordEntries } from './cedict';
import { isSafeSense, isSafeWord } from './childSafety';
import { getWordFrequency } from './frequencies';
import { getLexicon, TIERS } from './lexicon';

export interface CountedWord extends Word {
  /** Occurrences in the corpus. */
  frequency: number;
  /** The main English senses of a word that a syllabus teaches; otherwise empty. */
  senses: readonly string[];
}

type CharacterReadings = Pick<Character, 'code' | 'pinyin'>;

const COMMON_WORD_COUNT = 30_000;
const MIN_NAME_FREQUENCY = 100;
const MAX_NAME_LENGTH = 4;
const MAIN_SENSE_COUNT = 3;

/** Names are no example words, but people search for 西安 and paste 重庆. */
function listCommonNames(): Word[] {
  return [...getWordEntries()].flatMap(([text, homographs]) => {
    const isCommon = text.length <= MAX_NAME_LENGTH && getWordFrequency(text) >= MIN_NAME_FREQUENCY;
    const isName = homographs.every((entry) => entry.isProperName);
    return isCommon && isName && isSafeWord(text, homographs[0].senses)
      ? { text, pinyin: homographs[0].pinyin }
      : [];
  });
}

/** The rarer words matter only where they change a character's reading. */
function listIrregularWords(characters: readonly CharacterReadings[]): Word[] {
  const furtherReadings = new Map(characters.map(({ code, pinyin }) => [code, pinyin.slice(1)]));
  return getLexicon().filter(({ text, pinyin }) =>
    Array.from(text).some((code, index) => furtherReadings.get(code)?.includes(pinyin[index])),
  );
}

function listMainSenses(text: string): string[] {
  const entry = getWordEntries()
    .get(text)
    ?.find(({ isProperName }) => !isProperName);
  return entry?.senses.slice(0, MAIN_SENSE_COUNT).filter(isSafeSense) ?? [];
}

/** The words for pinyin search and for reading text, commonest first. */
export function loadCountedWords(characters: readonly CharacterReadings[]): CountedWord[] {
  const words = [
    ...listCommonNames(),
    ...listIrregularWords(characters),
    ...getLexicon().slice(0, COMMON_WORD_COUNT),
  ];
  const pinyinByText = new Map(words.map(({ text, pinyin }) => [text, pinyin]));
  const translatedTexts = new Set(
    getLexicon()
      .filter(({ tier }) => tier <= TIERS.advanced)
      .map(({ text }) => text),
  );
  return [...pinyinByText]
    .map(([text, pinyin]) => ({
      text,
      pinyin,
      frequency: getWordFrequency(text),
      senses: translatedTexts.has(text) ? listMainSenses(text) : [],
    }))
    .sort((first, second) => second.frequency - first.frequency);
}

/** Phrases and lines of verse whose polyphones no dictionary word decides. */
export function loadPhrases(): Word[] {
  return readWordTable('dictionary/phraseReadings.tsv');
}
