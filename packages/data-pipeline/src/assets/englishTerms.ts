import { extractEnglishKeys, getMeaningForReading, listStems } from '@inkgrid/core';
import { groupValues } from '../collections';
import { isSafeWord } from '../dictionary';
import type { AssetSources } from './assetSources';
import type { SearchEntry, SearchWord } from './searchEntries';
import { encodeTerms, type TermLines } from './termLines';

interface Match {
  key: string;
  entryIndices: readonly number[];
  /** Lower is listed first. */
  rank: number;
  /** False when the gloss only mentions `key`. */
  isWholeSense: boolean;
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
  const isSafeCharacter = isSafeWord(character.code, []);
  return splitSenses(meaning).flatMap((keys, senseIndex) => {
    // A character that is unfit for children must not appear under an unrelated word of its gloss.
    if (!isSafeCharacter && keys.length > 1) return [];
    const wholeSensePenalty = senseIndex === 0 ? MATCH_PENALTIES.firstSense : MATCH_PENALTIES.laterSense;
    const penalty = keys.length === 1 ? wholeSensePenalty : MATCH_PENALTIES.partOfSense;
    return keys.map((key) => ({
      key,
      entryIndices: [entryIndex],
      rank: (entryIndex + RANK_OFFSET) * penalty,
      isWholeSense: keys.length === 1,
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
      isWholeSense: true,
    }),
  );
}

/** The matches that `englishAnswers.tsv` puts first. A character has its commonest reading unless a gloss names another. */
function listAnswerMatches(
  answers: AssetSources['englishAnswers'],
  entries: readonly SearchEntry[],
  words: readonly SearchWord[],
): Match[] {
  const wordEntryIndices = new Map(words.map(({ text, entryIndices }) => [text, entryIndices]));
  const indicesByCode = groupValues(entries.map(({ character }, entryIndex) => [character.code, entryIndex]));
  const findEntryIndex = (code: string, key: string): number => {
    const indices = indicesByCode.get(code)!;
    const hasKey = (index: number): boolean =>
      listCharacterMatches(entries[index], index).some((match) => match.key === key);
    return indices.find(hasKey) ?? indices[0];
  };
  return [...answers].map(([key, texts]) => ({
    key,
    entryIndices: texts.flatMap(
      (text) => wordEntryIndices.get(text) ?? Array.from(text, (code) => findEntryIndex(code, key)),
    ),
    rank: 0,
    isWholeSense: true,
  }));
}

/** A gloss that only mentions an inflected word ("raining cats and dogs") must not precede the matches of its stem. */
function removeInflectedMentions(matches: readonly Match[]): Match[] {
  const senseKeys = new Set(matches.filter(({ isWholeSense }) => isWholeSense).map(({ key }) => key));
  return matches.filter(
    ({ key, isWholeSense }) => isWholeSense || !listStems(key).some((stem) => senseKeys.has(stem)),
  );
}

/** Lists each match under every synonym of its key. */
function expandSynonyms(matches: readonly Match[], synonyms: AssetSources['englishSynonyms']): Match[] {
  const groupsByKey = new Map(synonyms.flatMap((group) => group.map((key) => [key, group])));
  return matches.flatMap((match) => groupsByKey.get(match.key)?.map((key) => ({ ...match, key })) ?? match);
}

export function createEnglishTerms(
  entries: readonly SearchEntry[],
  words: readonly SearchWord[],
  { englishAnswers, englishSynonyms }: AssetSources,
): TermLines {
  const characterMatches = entries.flatMap(listCharacterMatches);
  const answeredKeys = new Set(
    characterMatches.filter(({ rank }) => rank < WORD_MATCH_RANK).map(({ key }) => key),
  );
  const spellings = new Set(entries.map(({ spelling }) => spelling));
  // English matches join the first pinyin matches, so only an everyday word (`sun`, not `chi`) may be a syllable.
  const isIndexedKey = (key: string): boolean =>
    englishAnswers.has(key) || (isEnglishWord(key) && !spellings.has(key));
  const matches = [
    ...listAnswerMatches(englishAnswers, entries, words),
    ...characterMatches,
    ...listWordMatches(words).filter(({ key }) => !answeredKeys.has(key)),
  ]
    .filter(({ key }) => isIndexedKey(key))
    .sort((first, second) => first.rank - second.rank);
  const indexedMatches = expandSynonyms(removeInflectedMentions(matches), englishSynonyms);
  const groups = groupValues(indexedMatches.map(({ key, entryIndices }) => [key, entryIndices]));
  return encodeTerms([...groups].map(([key, entryIndices]) => [key, [...new Set(entryIndices.flat())]]));
}
