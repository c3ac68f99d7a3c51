import type { SourceStroke } from '../sourceGlyphs';
import { IDENTITY_TRANSFORM, type Transform } from './transform';

/** A stroke of a source glyph, and the transform that moves it into another glyph. */
export interface PlacedStroke {
  sourceCharacter: string;
  sourceStrokeCount: number;
  source: SourceStroke;
  transform: Transform;
}

export function placeSourceGlyph(character: string, strokes: readonly SourceStroke[]): PlacedStroke[] {
  return strokes.map((source) => ({
    sourceCharacter: character,
    sourceStrokeCount: strokes.length,
    source,
    transform: IDENTITY_TRANSFORM,
  }));
}
