import { type BoundingBox, getBoundingBox } from '@inkgrid/core';

import { createWholePart, OVERLAY_OPERATOR } from '../decomposition';
import type { Component, ComponentIndex } from './componentIndex';
import type { Guide } from './guides';
import { planComponents, type PlanOptions, type Slot } from './planning';
import { WHOLE_CHARACTER } from './position';
import { fitComponents, refineComponents } from './refinement';
import { separateComponents } from './spacing';
import { type Composition, findDefect, measureComposition } from './validation';

/** A glyph that may be shipped, or the name of the test that the best attempt failed. */
export type CompositionResult = { defect: null; composition: Composition } | { defect: string };

/** Tried in turn until one is good enough. */
const PLAN_OPTIONS: PlanOptions[] = [
  { minDepth: 0, layoutRank: null, splitRank: null },
  { minDepth: 2, layoutRank: null, splitRank: null },
  { minDepth: 1, layoutRank: 0, splitRank: null },
  { minDepth: 1, layoutRank: null, splitRank: 1 },
  { minDepth: 1, layoutRank: 1, splitRank: 0 },
  { minDepth: 2, layoutRank: 0, splitRank: null },
  { minDepth: 1, layoutRank: 2, splitRank: null },
  { minDepth: 1, layoutRank: 3, splitRank: null },
];
const GOOD_SCORE = { sourceTypeface: 24.5, otherTypeface: 31.5, unguided: 0 };
/** The mean box of the medians of source glyphs with ten or more strokes. */
const TYPICAL_GLYPH_BOX: BoundingBox = { left: 94, top: 85, right: 917, bottom: 901 };

function getGoodScore(guide: Guide | null): number {
  if (guide === null) return GOOD_SCORE.unguided;
  return guide.isSourceTypeface ? GOOD_SCORE.sourceTypeface : GOOD_SCORE.otherTypeface;
}

export function isGoodFit({ score, guide }: Composition): boolean {
  return score <= getGoodScore(guide);
}

function getGlyphBox(index: ComponentIndex, target: Component, guide: Guide | null): BoundingBox {
  if (guide) return getBoundingBox(guide.samples.map(({ x, y }) => [x, y]));
  const split = index.listTrustedSplits(target).at(0);
  return split && split.operator !== OVERLAY_OPERATOR
    ? index.layouts.predictBox(split, TYPICAL_GLYPH_BOX)
    : TYPICAL_GLYPH_BOX;
}

function createWholeSlot(index: ComponentIndex, target: Component, guide: Guide | null): Slot {
  return {
    part: createWholePart(target.component, target.sequence),
    position: WHOLE_CHARACTER,
    box: getGlyphBox(index, target, guide),
  };
}

function validateComposition(composition: Composition, standardSequence: string): CompositionResult {
  const defect = findDefect(composition, standardSequence);
  return defect === null ? { defect, composition } : { defect };
}

function composeWithGuide(index: ComponentIndex, target: Component, guide: Guide | null): CompositionResult {
  const slot = createWholeSlot(index, target, guide);
  const attempts: Composition[] = [];
  for (const options of PLAN_OPTIONS) {
    const plan = planComponents(index, slot, options);
    if (plan === null) continue;
    const components = guide
      ? refineComponents(index, fitComponents(plan, guide), guide)
      : separateComponents(plan);
    const composition = measureComposition(components, guide);
    if (isGoodFit(composition) && findDefect(composition, target.sequence) === null)
      return { composition, defect: null };
    attempts.push(composition);
  }
  const results = attempts
    .sort((first, second) => first.score - second.score)
    .map((composition) => validateComposition(composition, target.sequence));
  return results.find(({ defect }) => defect === null) ?? results.at(0) ?? { defect: 'missingComponent' };
}

/**
 * Composes `target` with the first of `guides` that gives a valid glyph. A font may write the character in
 * another form than the standard's, so when none does, the layout templates alone are tried.
 */
export function composeGlyph(
  index: ComponentIndex,
  target: Component,
  guides: Iterable<Guide>,
): CompositionResult {
  for (const guide of guides) {
    const result = composeWithGuide(index, target, guide);
    if (result.defect === null) return result;
  }
  return composeWithGuide(index, target, null);
}
