import type { Decomposer } from '../decomposition';
import { placeSourceGlyph } from '../glyphs/placedStroke';
import type { SourceStroke } from '../sourceGlyphs';
import { ComponentIndex } from './componentIndex';
import { realizeSketches, type Sketch } from './sketches';

/** Prefers a component that a font drew to a sketched one. */
const SKETCH_INSTANCE_COST = 0.25;

export function createComponentIndex(
  decomposer: Decomposer,
  sourceGlyphs: ReadonlyMap<string, readonly SourceStroke[]>,
  sketches: readonly Sketch[],
): ComponentIndex {
  const index = new ComponentIndex(decomposer);
  const sourceStrokes = [...sourceGlyphs].flatMap(([character, strokes]) => {
    const placedStrokes = placeSourceGlyph(character, strokes);
    index.addGlyph(character, placedStrokes, 0);
    return placedStrokes;
  });
  for (const [component, strokes] of realizeSketches(sketches, sourceStrokes)) {
    index.addGlyph(component, strokes, SKETCH_INSTANCE_COST);
  }
  return index;
}
