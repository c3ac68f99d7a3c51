import type { Character, LevelId, LicenseTexts, Radical, Volume, Word } from '@inkgrid/core';

export interface CountedWord extends Word {
  /** Occurrences in the corpus. */
  frequency: number;
  /** The main English senses of a word that a syllabus teaches; otherwise empty. */
  senses: readonly string[];
}

/** Everything that the assets are encoded from. */
export interface AssetSources {
  /** Commonest first. */
  characters: readonly Character[];
  /** Words of two or more characters, commonest first. */
  words: readonly CountedWord[];
  /** Occurrences of a character in the corpus as a word of its own. */
  getSingleFrequency(code: string): number;
  radicals: readonly Radical[];
  volumes: readonly Volume[];
  levelLists: ReadonlyMap<LevelId, readonly string[]>;
  licenseTexts: LicenseTexts;
}
