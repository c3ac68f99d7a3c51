import { extractEnglishKeys, getMeaningForReading } from '@inkgrid/core';
import { groupValues } from './groupValues';
import type { SearchEntry, SearchWord } from './searchEntries';
import { encodeTerms, type TermLines } from './termLines';

interface Match {
  key: string;
  entryIndices: readonly number[];
  /** Lower is listed first. */
  rank: number;
}

/** A match's rank is multiplied by a penalty for how loosely the meaning has the word. */
const MATCH_PENALTIES = { firstSense: 1, laterSense: 3, partOfSense: 12 };
/** Keeps a very common character's loose match behind a fairly common character's exact one. */
const RANK_OFFSET = 500;
/** A Chinese word answers an English one unless a character ranks better than this: "train", but not "fire". */
const WORD_MATCH_RANK = 3000;
const MAX_PHRASE_KEYS = 2;
const PARENTHETICAL = /\([^)]*\)|\[[^\]]*\]/g;

/** The English words of each sense. */
function splitSenses(meaning: string): string[][] {
  return meaning
    .replace(PARENTHETICAL, ' ')
    .split(/[;,/]| or /)
    .map(extractEnglishKeys);
}

/** A lone letter is the start of a syllable, so it must not find the meanings that mention it. */
function isEnglishWord(key: string): boolean {
  return key === 'i' || /^[a-z]{2,}$/.test(key);
}

function listCharacterMatches({ character, reading }: SearchEntry, entryIndex: number): Match[] {
  const meaning = getMeaningForReading(character.meaning.en ?? '', reading) ?? '';
  return splitSenses(meaning).flatMap((keys, senseIndex) => {
    const wholeSensePenalty = senseIndex === 0 ? MATCH_PENALTIES.firstSense : MATCH_PENALTIES.laterSense;
    const penalty = keys.length === 1 ? wholeSensePenalty : MATCH_PENALTIES.partOfSense;
    return keys.map((key) => ({
      key,
      entryIndices: [entryIndex],
      rank: (entryIndex + RANK_OFFSET) * penalty,
    }));
  });
}

/** For each English word or short phrase, the commonest Chinese word that has it as its earliest sense. */
function listWordMatches(words: readonly SearchWord[]): Match[] {
  const candidates = words.flatMap(({ senses, entryIndices }) =>
    splitSenses(senses.join(';'))
      .map((keys, senseIndex) => ({ keys, entryIndices, isFirstSense: senseIndex === 0 }))
      .filter(({ keys }) => keys.length <= MAX_PHRASE_KEYS),
  );
  return [...groupValues(candidates.map((candidate) => [candidate.keys.join(''), candidate]))].map(
    ([key, group]) => ({
      key,
      entryIndices: (group.find(({ isFirstSense }) => isFirstSense) ?? group[0]).entryIndices,
      rank: WORD_MATCH_RANK,
    }),
  );
}

export function createEnglishTerms(entries: readonly SearchEntry[], words: readonly SearchWord[]): TermLines {
  const characterMatches = entries.flatMap(listCharacterMatches);
  const answeredKeys = new Set(
    characterMatches.filter(({ rank }) => rank < WORD_MATCH_RANK).map(({ key }) => key),
  );
  const matches = [...characterMatches, ...listWordMatches(words).filter(({ key }) => !answeredKeys.has(key))]
    .filter(({ key }) => isEnglishWord(key))
    .sort((first, second) => first.rank - second.rank);
  const groups = groupValues(matches.map(({ key, entryIndices }) => [key, entryIndices]));
  return encodeTerms([...groups].map(([key, entryIndices]) => [key, [...new Set(entryIndices.flat())]]));
}
