import type { Component, ComponentIndex } from './componentIndex';
import { composeGlyph, type CompositionResult, isGoodFit } from './composeGlyph';
import type { Guide } from './guides';

/** Prefers a component that a font drew to one that was itself composed. */
const COMPOSED_INSTANCE_COST = 0.3;
/** The second pass retries failures with the components that the first one composed. */
const PASS_COUNT = 2;

/** Composes the simplest targets first, and adds each good fit to `index` for the characters that contain it. */
export function composeGlyphs(
  index: ComponentIndex,
  targets: readonly Component[],
  listGuides: (character: string) => Iterable<Guide>,
): Map<string, CompositionResult> {
  const sortedTargets = targets.toSorted((first, second) => first.sequence.length - second.sequence.length);
  const results = new Map<string, CompositionResult>();
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const target of sortedTargets) {
      if (results.get(target.component)?.defect === null) continue;
      const result = composeGlyph(index, target, listGuides(target.component));
      results.set(target.component, result);
      if (result.defect === null && isGoodFit(result.composition)) {
        index.addGlyph(target.component, result.composition.strokes, COMPOSED_INSTANCE_COST);
      }
    }
  }
  return results;
}
