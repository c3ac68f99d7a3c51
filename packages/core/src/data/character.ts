import type { Point } from '../geometry';
import type { StrokeKind } from '../strokeKinds';

export interface Stroke {
  kind: StrokeKind;
  /** SVG path in the 1024 box, with y down. */
  outlinePath: string;
  median: readonly Point[];
}

export interface Glyph {
  /** `composed` glyphs are assembled from the strokes of `font` glyphs. */
  origin: 'font' | 'composed';
  strokes: readonly Stroke[];
}

export type Structure = 'single' | 'left-right' | 'top-bottom' | 'enclosing' | 'other';

export interface Component {
  /** Null when the component has no code point of its own. */
  code: string | null;
  strokeIndices: readonly number[];
}

export interface CharacterAnalysis {
  /** The main form of the radical by the national standard's rules, such as 水. */
  radical: string;
  /** The form that the radical takes in this character, such as 氵. */
  radicalForm: string;
  /** The radical that school dictionaries use, where it differs from `radical`. */
  dictionaryRadical: { radical: string; radicalStrokes: number } | null;
  /** The residual count: the strokes outside the radical. */
  radicalStrokes: number;
  radicalStrokeIndices: readonly number[];
  totalStrokes: number;
  structure: Structure;
  /** Empty when `structure` is `single`. */
  components: readonly Component[];
}

export interface Word {
  text: string;
  /** One toned syllable for each character of `text`. */
  pinyin: readonly string[];
}

export interface Meaning {
  zh?: string;
  en?: string;
}

export interface Character extends CharacterAnalysis {
  code: string;
  /** Toned readings, commonest first. */
  pinyin: readonly string[];
  meaning: Meaning;
  words: readonly Word[];
  /** Ids of the level lists that contain the character, such as `pre` and `hsk3`. */
  levels: readonly string[];
  glyph: Glyph | null;
}

/** A character as a list teaches it. A missing field takes the dictionary's default. */
export interface ListItem {
  code: string;
  reading?: string;
  word?: Word;
}
