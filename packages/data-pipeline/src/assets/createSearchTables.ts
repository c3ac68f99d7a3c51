import type { Character, SearchTables } from '@inkgrid/core';
import type { AssetSources } from './assetSources';
import { createEnglishTerms } from './englishTerms';
import { groupValues } from '../collections';
import { createPinyinTerms } from './pinyinTerms';
import { listSearchEntries, listSearchWords, type SearchEntry } from './searchEntries';

type CharacterEntry = readonly [character: Character, entryIndex: number];

function groupByCount(
  pairs: readonly (readonly [count: number, entryIndex: number])[],
): [number, number[]][] {
  return [...groupValues(pairs)].sort(([first], [second]) => first - second);
}

function groupByRadical(characterEntries: readonly CharacterEntry[]): SearchTables['byRadical'] {
  const groups = groupValues(
    characterEntries.flatMap(([character, entryIndex]) =>
      [character, character.dictionaryRadical ?? []]
        .flat()
        .map(({ radical, radicalStrokes }) => [radical, [radicalStrokes, entryIndex]] as const),
    ),
  );
  return [...groups].map(([radical, pairs]) => [
    radical,
    pairs.map(([, entryIndex]) => entryIndex),
    groupByCount(pairs),
  ]);
}

/** The entry of each character's commonest reading. */
function listCharacterEntries(entries: readonly SearchEntry[]): CharacterEntry[] {
  const groups = groupValues(entries.map(({ character }, entryIndex) => [character, entryIndex]));
  return [...groups].map(([character, [entryIndex]]) => [character, entryIndex]);
}

export function createSearchTables(sources: AssetSources): SearchTables {
  const { characters, words, radicals } = sources;
  const entries = listSearchEntries(characters, words);
  const searchWords = listSearchWords(entries, words);
  const characterEntries = listCharacterEntries(entries);
  const syllables = new Map(entries.map((entry) => [entry.reading, entry]));
  const readingIndices = new Map([...syllables.keys()].map((reading, index) => [reading, index]));
  const bySpelling = groupValues(entries.map(({ spelling }, entryIndex) => [spelling, entryIndex]));
  bySpelling.delete('');

  return {
    readings: [...syllables.values()].map(({ reading, spelling, tone }) => [reading, spelling, tone]),
    entryCodes: entries.map(({ character }) => character.code).join(''),
    entryReadingIndices: entries.map(({ reading }) => readingIndices.get(reading)!),
    entryStrokeCounts: entries.map(({ character }) => character.totalStrokes),
    bySpelling: [...bySpelling],
    byStrokeCount: groupByCount(characterEntries.map(([{ totalStrokes }, index]) => [totalStrokes, index])),
    radicals,
    byRadical: groupByRadical(characterEntries),
    pinyinWords: createPinyinTerms(entries, searchWords),
    englishWords: createEnglishTerms(entries, searchWords, sources),
  };
}
