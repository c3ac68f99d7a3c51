import type { Character, Word } from '@inkgrid/core';
import { loadWordList } from '../dictionary';
import { getWordEntries } from '../dictionary/cedict';
import { isSafeSense, isSafeWord } from '../dictionary/childSafety';
import { getWordFrequency } from '../dictionary/frequencies';
import { getLexicon } from '../dictionary/lexicon';
import type { CountedWord } from './assetSources';

const MIN_NAME_FREQUENCY = 100;
const MAX_NAME_LENGTH = 4;
const MAIN_SENSE_COUNT = 3;
/** The lexicon starts with the textbook and HSK words, of which there are about this many. */
const TRANSLATED_WORD_COUNT = 12_000;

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
function listIrregularWords(characters: readonly Character[]): Word[] {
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
export function loadCountedWords(characters: readonly Character[]): CountedWord[] {
  const words = [...listCommonNames(), ...listIrregularWords(characters), ...loadWordList()];
  const pinyinByText = new Map(words.map(({ text, pinyin }) => [text, pinyin]));
  const translatedTexts = new Set(
    getLexicon()
      .slice(0, TRANSLATED_WORD_COUNT)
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
