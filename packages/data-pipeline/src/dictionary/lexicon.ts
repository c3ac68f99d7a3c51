import type { Word } from '@inkgrid/core';
import modernWords from '@pinyin-pro/data/modern.json';
import { pinyin as spellText } from 'pinyin-pro';

import { readWordTable } from '../curriculum/wordCells';
import { getWordEntries, type CedictEntry } from './cedict';
import { isSafeWord } from './childSafety';
import { computeOnce, indexItems } from '../collections';
import { getWordFrequency } from './frequencies';
import { isDatedSense } from './senses';
import { getTaughtWords } from './taughtWords';

/** Lower tiers rank first: textbooks and HSK 1–4, HSK 5–9, other words in current use, and the rest. */
export const TIERS = { basic: 0, advanced: 1, modern: 2, rare: 3 } as const;

export interface LexiconWord extends Word {
  traditional: string;
  tier: number;
  frequency: number;
  /** The lower of the HSK level and the grade that teach the word. */
  level: number;
  /** Null unless a textbook teaches the word. */
  grade: number | null;
}

const MAX_BASIC_LEVEL = 4;
const UNTAUGHT_LEVEL = 9;
const MAX_WORD_LENGTH = 4;
/** pinyin-pro's list of modern words omits transparent compounds such as 猪肉; their frequency admits them. */
const MIN_COMPOUND_FREQUENCY = 100;
const MODERN_WORDS: Partial<Record<string, (string | number)[]>> = modernWords;

const getPinyinOverrides = computeOnce(
  () => new Map(readWordTable('dictionary/wordReadings.tsv').map((word) => [word.text, word.pinyin])),
);

function isCurrentEntry({ senses: [mainSense] }: CedictEntry): boolean {
  return !isDatedSense(mainSense) && !/^(\w+ )?variant of /.test(mainSense);
}

/** Common words before proper names, then those in current use, then the reading that pinyin-pro gives. */
function sortHomographs(entries: readonly CedictEntry[]): CedictEntry[] {
  const hasDefaultReading = (entry: CedictEntry): boolean =>
    entry.pinyin.join(' ') === MODERN_WORDS[entry.simplified]?.[0];
  return entries.toSorted(
    (a, b) =>
      Number(a.isProperName) - Number(b.isProperName) ||
      Number(isCurrentEntry(b)) - Number(isCurrentEntry(a)) ||
      Number(hasDefaultReading(b)) - Number(hasDefaultReading(a)),
  );
}

/** The tier of a word that no syllabus teaches, or null if it is no example for children. */
function findDictionaryTier(text: string, homographs: readonly CedictEntry[]): number | null {
  const [entry] = homographs;
  const senses = homographs.flatMap((homograph) => homograph.senses);
  if (entry.isProperName || entry.pinyin.length > MAX_WORD_LENGTH || !isSafeWord(text, senses)) {
    return null;
  }
  const isCommonCompound = entry.pinyin.length === 2 && getWordFrequency(text) >= MIN_COMPOUND_FREQUENCY;
  return (text in MODERN_WORDS || isCommonCompound) && isCurrentEntry(entry) ? TIERS.modern : TIERS.rare;
}

function findTier(text: string, homographs: readonly CedictEntry[]): number | null {
  const taughtWord = getTaughtWords().get(text);
  if (!taughtWord) {
    return findDictionaryTier(text, homographs);
  }
  // An HSK word is judged by its main sense alone: the slang senses of 小姐 and 同志 do not remove them.
  const isTextbookWord = taughtWord.grade !== undefined;
  if (!isSafeWord(text, isTextbookWord ? [] : (homographs.at(0)?.senses.slice(0, 1) ?? []))) {
    return null;
  }
  return isTextbookWord || taughtWord.level <= MAX_BASIC_LEVEL ? TIERS.basic : TIERS.advanced;
}

function buildWord(text: string): LexiconWord | null {
  const homographs = sortHomographs(getWordEntries().get(text) ?? []);
  const tier = findTier(text, homographs);
  if (tier === null) {
    return null;
  }
  const entry = homographs.at(0);
  const taughtWord = getTaughtWords().get(text);
  return {
    text,
    pinyin:
      getPinyinOverrides().get(text) ??
      taughtWord?.pinyin ??
      entry?.pinyin ??
      spellText(text, { type: 'array', toneSandhi: false }),
    traditional: entry?.traditional ?? text,
    tier,
    frequency: getWordFrequency(text),
    level: taughtWord?.level ?? UNTAUGHT_LEVEL,
    grade: taughtWord?.grade ?? null,
  };
}

/** Every word that children may see, by tier, then level, then frequency. */
export const getLexicon = computeOnce(() =>
  [...new Set([...getTaughtWords().keys(), ...getWordEntries().keys()])]
    .flatMap((text) => buildWord(text) ?? [])
    .sort((a, b) => a.tier - b.tier || a.level - b.level || b.frequency - a.frequency),
);

const getTextIndex = computeOnce(() => new Map(getLexicon().map((word) => [word.text, word])));
const getSimplifiedIndex = computeOnce(() => indexItems(getLexicon(), (word) => word.text));
const getTraditionalIndex = computeOnce(() => indexItems(getLexicon(), (word) => word.traditional));

export function findWord(text: string): LexiconWord | undefined {
  return getTextIndex().get(text);
}

/** The words whose traditional spelling contains `code`, in that spelling and best first. */
export function findTraditionalWords(code: string): LexiconWord[] {
  return (getTraditionalIndex().get(code) ?? []).map((word) => ({ ...word, text: word.traditional }));
}

/** The words that contain `code`, best first. A traditional character gets words in traditional spelling. */
export function findWordsWithCharacter(code: string): LexiconWord[] {
  return getSimplifiedIndex().get(code) ?? findTraditionalWords(code);
}

export function convertToWord({ text, pinyin }: Word): Word {
  return { text, pinyin };
}

export function isModernWord(word: LexiconWord): boolean {
  return word.tier <= TIERS.modern;
}
