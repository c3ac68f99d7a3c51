import type { Character, LevelId, LicenseTexts, Radical, Volume, Word } from '@inkgrid/core';
import type { CountedWord } from '../dictionary';

/** Everything that the assets are encoded from. */
export interface AssetSources {
  /** Commonest first. */
  characters: readonly Character[];
  /** Words of two or more characters, commonest first. */
  words: readonly CountedWord[];
  /** Text that only `annotateText` needs the readings of. */
  phrases: readonly Word[];
  /** Occurrences of `text` in the corpus as a word of its own. */
  getWordFrequency(text: string): number;
  /** For an English word, the characters and words that lead its search results. */
  englishAnswers: ReadonlyMap<string, readonly string[]>;
  /** Groups of English words that find the same characters. */
  englishSynonyms: readonly (readonly string[])[];
  radicals: readonly Radical[];
  volumes: readonly Volume[];
  levelLists: ReadonlyMap<LevelId, readonly string[]>;
  licenseTexts: LicenseTexts;
}
