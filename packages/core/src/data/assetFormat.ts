/** What `build:data` writes and `CharacterLibrary` reads. docs/data-format.md describes the format. */
import type { StrokeKind } from '../strokeKinds';
import type { Character, Glyph } from './character';
import type { VolumeId } from './curriculum';

export const ASSET_NAMES = {
  catalog: 'catalog',
  search: 'search',
  readings: 'readings',
  levels: 'levels',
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

/** `medianDeltas` holds x, y pairs, each relative to the previous point; the first is relative to 0, 0. */
export type EncodedStroke = readonly [kind: StrokeKind, outlinePath: string, medianDeltas: readonly number[]];

export interface EncodedCharacter extends Omit<Character, 'glyph'> {
  glyph: { origin: Glyph['origin']; strokes: readonly EncodedStroke[] } | null;
}

/**
 * One row for each character, of entries separated by `|`: the character itself, then the words that start with
 * it. An entry is `<text> <cost> <syllable> …`; a word whose syllables are all the commonest omits them.
 */
export type ReadingTable = readonly string[];
