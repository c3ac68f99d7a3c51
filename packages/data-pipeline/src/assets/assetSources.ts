import type { Character, LevelId, Radical, Volume, Word } from '@inkgrid/core';

/** Everything that the assets are encoded from. */
export interface AssetSources {
  /** Commonest first. */
  characters: readonly Character[];
  /** Words of two or more characters, commonest first. */
  words: readonly Word[];
  radicals: readonly Radical[];
  volumes: readonly Volume[];
  levelLists: ReadonlyMap<LevelId, readonly string[]>;
}
