import type { Meaning, Word } from '@inkgrid/core';

import { selectExampleWords } from './exampleWords';
import { getCharacterFrequency } from './frequencies';
import { buildMeaning } from './meanings';
import { getReadings } from './readings';

interface DictionaryEntry {
  /** Toned readings, commonest first. */
  pinyin: string[];
  meaning: Meaning;
  words: Word[];
  /** Occurrences in jieba's corpus; 0 for a character that it lacks. */
  frequency: number;
}

function buildEntry(code: string): DictionaryEntry {
  const pinyin = getReadings(code);
  return {
    pinyin,
    meaning: buildMeaning(code, pinyin),
    words: selectExampleWords(code, pinyin),
    frequency: getCharacterFrequency(code),
  };
}

export function loadDictionary(codes: Iterable<string>): Map<string, DictionaryEntry> {
  return new Map(Array.from(codes, (code) => [code, buildEntry(code)]));
}
