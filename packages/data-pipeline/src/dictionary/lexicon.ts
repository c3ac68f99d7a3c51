import type { Word } from '@inkgrid/core';
import modernWords from '@pinyin-pro/data/modern.json';
import { pinyin as spellText } from 'pinyin-pro';

import { readHskWords } from '../curriculum/levelTables';
import { readVolumes } from '../curriculum/textbookTables';
import { parseWord, splitCell } from '../curriculum/wordCells';
import { readTableRows } from '../sourceGlyphs/tableFile';
import { getWordEntries, type CedictEntry } from './cedict';
import { hasOnlySafeSenses, hasSafeMainSense, isBlockedWord } from './childSafety';
import { computeOnce, indexItems } from './collections';
import { getWordFrequency } from './frequencies';

/** Lower tiers rank first. `modern` words are in pinyin-pro's list of modern Chinese; `rare` ones are not. */
export const TIERS = { basic: 0, advanced: 1, modern: 2, rare: 3 } as const;

export interface LexiconWord extends Word {
  traditional: string;
  tier: number;
  frequency: number;
  /** The first textbook grade that teaches the word. */
  grade: number | null;
}

const MAX_WORD_LENGTH = 4;
const OBSOLETE_SENSE = /^\((old|archaic|literary|dialect|Tw|Cantonese|HK)\b|^(old |archaic )?variant of /;
const MODERN_WORDS: Partial<Record<string, (string | number)[]>> = modernWords;

function readTextbookWords(): Map<string, Word & { grade: number }> {
  const words = readVolumes()
    .toSorted((a, b) => b.grade - a.grade)
    .flatMap(({ grade, lessons }) =>
      lessons.flatMap((lesson) => lesson.words.map((word) => ({ ...word, grade }))),
    );
  return new Map(words.map((word) => [word.text, word]));
}

function readWordReadings(): Map<string, readonly string[]> {
  const words = readTableRows('dictionary/wordReadings.tsv').flatMap(([cell]) =>
    splitCell(cell).map(parseWord),
  );
  return new Map(words.map((word) => [word.text, word.pinyin]));
}

/** Among homographs, prefers a common noun in current use, and then the reading that pinyin-pro gives. */
function selectEntry(text: string, entries: readonly CedictEntry[]): CedictEntry | undefined {
  const scoreEntry = (entry: CedictEntry): number =>
    (entry.isProperName ? 0 : 4) +
    (OBSOLETE_SENSE.test(entry.senses[0]) ? 0 : 2) +
    (entry.pinyin.join(' ') === MODERN_WORDS[text]?.[0] ? 1 : 0);
  return entries.toSorted((a, b) => scoreEntry(b) - scoreEntry(a))[0];
}

/** The tier of a word that no syllabus teaches, or null if it is no example for children. */
function findDictionaryTier(entry: CedictEntry, homographs: readonly CedictEntry[]): number | null {
  const text = entry.simplified;
  if (entry.isProperName || entry.pinyin.length > MAX_WORD_LENGTH || isBlockedWord(text)) {
    return null;
  }
  if (!homographs.every((homograph) => hasOnlySafeSenses(homograph.senses))) {
    return null;
  }
  return text in MODERN_WORDS && !OBSOLETE_SENSE.test(entry.senses[0]) ? TIERS.modern : TIERS.rare;
}

function buildLexicon(): LexiconWord[] {
  const textbookWords = readTextbookWords();
  const wordReadings = readWordReadings();
  const hskTiers = new Map<string, number>([
    ...readHskWords('5-9').map((text) => [text, TIERS.advanced] as const),
    ...readHskWords('1-4').map((text) => [text, TIERS.basic] as const),
  ]);
  const findTier = (
    text: string,
    entry: CedictEntry | undefined,
    homographs: CedictEntry[],
  ): number | null => {
    const syllabusTier = textbookWords.has(text) ? TIERS.basic : hskTiers.get(text);
    if (syllabusTier === undefined) {
      return entry ? findDictionaryTier(entry, homographs) : null;
    }
    const isSafe = textbookWords.has(text) || hasSafeMainSense(entry?.senses ?? []);
    return isSafe && !isBlockedWord(text) ? syllabusTier : null;
  };

  const texts = new Set([...textbookWords.keys(), ...hskTiers.keys(), ...getWordEntries().keys()]);
  return [...texts].flatMap((text) => {
    const homographs = getWordEntries().get(text) ?? [];
    const entry = selectEntry(text, homographs);
    const tier = findTier(text, entry, homographs);
    if (tier === null) {
      return [];
    }
    const textbookWord = textbookWords.get(text);
    return {
      text,
      pinyin:
        wordReadings.get(text) ??
        textbookWord?.pinyin ??
        entry?.pinyin ??
        spellText(text, { type: 'array', toneSandhi: false }),
      traditional: entry?.traditional ?? text,
      tier,
      frequency: getWordFrequency(text),
      grade: textbookWord?.grade ?? null,
    };
  });
}

/** Every word that children may see, by tier and then by frequency. */
export const getLexicon = computeOnce(() =>
  buildLexicon().sort((a, b) => a.tier - b.tier || b.frequency - a.frequency),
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
