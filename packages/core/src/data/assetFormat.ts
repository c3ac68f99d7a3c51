/** What `build:data` writes and `CharacterLibrary` reads. docs/data-format.md describes the format. */
import type { StrokeKind } from '../strokeKinds';
import type { Character, Glyph } from './character';
import type { VolumeId } from './curriculum';

export const ASSET_NAMES = {
  catalog: 'catalog',
  search: 'search',
  readings: 'readings',
  levels: 'levels',
  licenses: 'licenses',
} as const;

export function getShardAssetName(shardIndex: number): string {
  return `characters_${shardIndex}`;
}

export function getVolumeAssetName({ system, grade, term }: VolumeId): string {
  return `volume_${system.replace('-', '')}_${grade}_${term}`;
}

/** Every asset but a shard carries its own name, so that unrelated JSON is recognised as damage. */
export interface AssetEnvelope<Content> {
  name: string;
  content: Content;
}

/** The characters of each shard, commonest first. */
export type Catalog = readonly string[];

/** Like values are kept together and written alike, because that compresses better. */
export type EncodedGlyph = readonly [
  origin: Glyph['origin'],
  kinds: readonly StrokeKind[],
  outlinePaths: readonly string[],
  /** x, y pairs in SVG's number syntax, each relative to the previous point; the first is absolute. */
  medians: readonly string[],
];

export interface EncodedCharacter extends Omit<Character, 'glyph'> {
  glyph: EncodedGlyph | null;
}

/**
 * One row for each character, of entries separated by `|`: the character itself, then the words that start with
 * it. An entry is `<text> <cost> <syllable> …`; a word whose syllables are all the commonest omits them.
 */
export type ReadingTable = readonly string[];
