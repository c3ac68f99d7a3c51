import type { Word } from '@inkgrid/core';
import modernWords from '@pinyin-pro/data/modern.json';
import { pinyin as spellText } from 'pinyin-pro';

import { readHskWords } from '../curriculum/levelTables';
import { readVolumes } from '../curriculum/textbookTables';
import { parseWord } from '../curriculum/wordCells';
import { readTableRows } from '../sourceGlyphs/tableFile';
import { getWordEntries, type CedictEntry } from './cedict';
import { isSafeWord } from './childSafety';
import { computeOnce, indexItems } from './collections';
import { getWordFrequency } from './frequencies';
import { isDatedSense } from './senses';

/** Lower tiers rank first: textbooks and HSK 1–4, HSK 5–9, other words in current use, and the rest. */
export const TIERS = { basic: 0, advanced: 1, modern: 2, rare: 3 } as const;

interface TextbookWord extends Word {
  /** The first grade that teaches the word. */
  grade: number;
}

export interface LexiconWord extends Word {
  traditional: string;
  tier: number;
  frequency: number;
  /** Null unless a textbook teaches the word. */
  grade: number | null;
}

const MAX_WORD_LENGTH = 4;
/** pinyin-pro's list of modern words omits transparent compounds such as 猪肉; their frequency admits them. */
const MIN_COMPOUND_FREQUENCY = 100;
const MODERN_WORDS: Partial<Record<string, (string | number)[]>> = modernWords;

const getTextbookWords = computeOnce(() => {
  const words = readVolumes()
    .toSorted((a, b) => b.grade - a.grade)
    .flatMap(({ grade, lessons }) =>
      lessons.flatMap((lesson) => lesson.words.map((word) => ({ ...word, grade }))),
    );
  return new Map<string, TextbookWord>(words.map((word) => [word.text, word]));
});

const getSyllabusTiers = computeOnce(
  () =>
    new Map<string, number>([
      ...readHskWords('5-9').map((text) => [text, TIERS.advanced] as const),
      ...[...readHskWords('1-4'), ...getTextbookWords().keys()].map((text) => [text, TIERS.basic] as const),
    ]),
);

const getPinyinOverrides = computeOnce(() => {
  const words = readTableRows('dictionary/wordReadings.tsv').map(([entry]) => parseWord(entry));
  return new Map(words.map((word) => [word.text, word.pinyin]));
});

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
  const syllabusTier = getSyllabusTiers().get(text);
  if (syllabusTier === undefined) {
    return findDictionaryTier(text, homographs);
  }
  // A taught word is judged by its main sense alone: the slang senses of 小姐 and 同志 do not remove them.
  const checkedSenses = getTextbookWords().has(text) ? [] : (homographs[0]?.senses.slice(0, 1) ?? []);
  return isSafeWord(text, checkedSenses) ? syllabusTier : null;
}

function buildWord(text: string): LexiconWord | null {
  const homographs = sortHomographs(getWordEntries().get(text) ?? []);
  const tier = findTier(text, homographs);
  if (tier === null) {
    return null;
  }
  const entry = homographs.at(0);
  const textbookWord = getTextbookWords().get(text);
  return {
    text,
    pinyin:
      getPinyinOverrides().get(text) ??
      textbookWord?.pinyin ??
      entry?.pinyin ??
      spellText(text, { type: 'array', toneSandhi: false }),
    traditional: entry?.traditional ?? text,
    tier,
    frequency: getWordFrequency(text),
    grade: textbookWord?.grade ?? null,
  };
}

/** Every word that children may see, by tier and then by frequency. */
export const getLexicon = computeOnce(() =>
  [...new Set([...getSyllabusTiers().keys(), ...getWordEntries().keys()])]
    .flatMap((text) => buildWord(text) ?? [])
    .sort((a, b) => a.tier - b.tier || b.frequency - a.frequency),
);

const getTextIndex = computeOnce(() => new Map(getLexicon().map((word) => [word.text, word])));
const getSimplifiedIndex = computeOnce(() => indexItems(getLexicon(), (word) => word.text));
const getTraditionalIndex = computeOnce(() => indexItems(getLexicon(), (word) => word.traditional));

export function findWord(text: string): LexiconWord | undefined {
  return getTextIndex().get(text);
}

/** The words that contain `code`, best first. */
export function findWordsWithCharacter(code: string): LexiconWord[] {
  return getSimplifiedIndex().get(code) ?? [];
}

/** The words whose traditional spelling contains `code`, in that spelling and best first. */
export function findTraditionalWords(code: string): LexiconWord[] {
  return (getTraditionalIndex().get(code) ?? []).map((word) => ({ ...word, text: word.traditional }));
}
