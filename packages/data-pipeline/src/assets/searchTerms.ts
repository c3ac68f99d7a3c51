import {
  extractEnglishKeys,
  getGroupKey,
  getMeaningForReading,
  parseReading,
  type Word,
} from '@inkgrid/core';
import { groupValues } from './groupValues';
import type { SearchEntry } from './searchEntries';

type Term = readonly [key: string, entryIndices: readonly number[]];

/** A match's rank is multiplied by a penalty for how loosely the meaning has the word. */
const MATCH_PENALTIES = { firstSense: 1, laterSense: 3, partOfSense: 20 };
/** Keeps a very common character's loose match behind a fairly common character's exact one. */
const RANK_OFFSET = 500;
const PARENTHETICAL = /\([^)]*\)|\[[^\]]*\]/g;

function groupTerms(terms: readonly Term[]): [groupKey: string, lines: string][] {
  const groups = groupValues(
    terms.map(([key, entryIndices]) => [getGroupKey(key), `\n${key} ${entryIndices.join(' ')}`]),
  );
  return [...groups].map(([groupKey, lines]) => [groupKey, lines.join('')]);
}

/** Each word of `meaning`, with the penalty of its closest match. */
function rateEnglishKeys(meaning: string): Map<string, number> {
  const penalties = new Map<string, number>();
  const senses = meaning.replace(PARENTHETICAL, ' ').split(/[;,/]/).map(extractEnglishKeys);
  senses.forEach((keys, senseIndex) => {
    const wholeSensePenalty = senseIndex === 0 ? MATCH_PENALTIES.firstSense : MATCH_PENALTIES.laterSense;
    const penalty = keys.length === 1 ? wholeSensePenalty : MATCH_PENALTIES.partOfSense;
    for (const key of keys) penalties.set(key, Math.min(penalty, penalties.get(key) ?? penalty));
  });
  return penalties;
}

export function createEnglishTerms(entries: readonly SearchEntry[]): [string, string][] {
  const matches = entries.flatMap(({ character, reading }, entryIndex) => {
    const meaning = getMeaningForReading(character.meaning.en ?? '', reading) ?? '';
    return [...rateEnglishKeys(meaning)].map(([key, penalty]) => ({
      key,
      entryIndex,
      rank: (entryIndex + RANK_OFFSET) * penalty,
    }));
  });
  matches.sort((first, second) => first.rank - second.rank);
  return groupTerms([...groupValues(matches.map(({ key, entryIndex }) => [key, entryIndex]))]);
}

/** A word with a character outside `entries` is left out. */
export function createPinyinWordTerms(
  entries: readonly SearchEntry[],
  words: readonly Word[],
): [string, string][] {
  const indicesByCode = groupValues(entries.map(({ character }, entryIndex) => [character.code, entryIndex]));

  /** A word may have a neutral tone, or the r of 儿, that is not among the character's readings. */
  function findEntryIndex(code: string, reading: string): number {
    const indices = indicesByCode.get(code)!;
    return (
      indices.find((index) => entries[index].reading === reading) ??
      indices.find((index) => entries[index].spelling === parseReading(reading).spelling) ??
      indices[0]
    );
  }

  return groupTerms(
    words.flatMap((word): Term[] => {
      const codes = Array.from(word.text);
      if (!codes.every((code) => indicesByCode.has(code))) return [];
      const entryIndices = codes.map((code, index) => findEntryIndex(code, word.pinyin[index]));
      const keys = new Set([
        word.pinyin.map((reading) => parseReading(reading).spelling).join(''),
        entryIndices.map((index) => entries[index].spelling).join(''),
      ]);
      return [...keys].map((key) => [key, entryIndices]);
    }),
  );
}
