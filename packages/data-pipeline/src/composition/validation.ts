import type { PlacedStroke } from '../glyphs/placedStroke';
import { renderStrokes } from '../glyphs/renderStrokes';
import { roundPlacedStroke } from '../glyphs/transformTable';
import { findGlyphFaults } from '../verification';
import { type FitError, measureFitError } from './fitError';
import type { Guide } from './guides';
import { countCollisions, countContacts, measureMergedFraction } from './overlap';
import { orderStrokes, type PlacedComponent } from './planning';
import { keepInsideBox } from './spacing';

/** One attempt at a glyph, with its measurements. */
export interface Composition {
  /** In the standard's order, at the precision of the table. */
  strokes: PlacedStroke[];
  components: readonly PlacedComponent[];
  guide: Guide | null;
  fitError: FitError | null;
  mergedFraction: number;
  collisionCount: number;
  /** Ranks attempts with the same guide, in box units; lower is better. */
  score: number;
}

const MAX_FIT_ERROR: FitError = { overall: 24, worstStroke: 65, uncovered: 70 };
const MAX_MERGED_FRACTION = 0.6;
/** The typeface itself lets a long sweep cross into the next component now and then. */
const MAX_GUIDED_COLLISION_COUNT = 1;

const MAX_UNGUIDED_COMPONENT_COUNT = 4;
const MAX_UNGUIDED_SELECTION_COST = 1.3;

/** An instance of the whole character has no advantage over the usual two parts. */
const FREE_COMPONENT_COUNT = 2;
const SCORE_WEIGHTS = {
  localError: 0.1,
  mergedFraction: 10,
  collision: 3,
  component: 1.25,
  unguidedContact: 0.5,
  unguidedSelectionCost: 3,
};

function scoreLayout(components: readonly PlacedComponent[], fitError: FitError | null): number {
  if (fitError)
    return fitError.overall + SCORE_WEIGHTS.localError * (fitError.worstStroke + fitError.uncovered);
  const selectionCost = components.reduce((sum, component) => sum + component.selectionCost, 0);
  return (
    SCORE_WEIGHTS.unguidedContact * countContacts(components) +
    SCORE_WEIGHTS.unguidedSelectionCost * selectionCost
  );
}

export function measureComposition(components: readonly PlacedComponent[], guide: Guide | null): Composition {
  const strokes = keepInsideBox(orderStrokes(components)).map(roundPlacedStroke);
  const fitError = guide && measureFitError(strokes, guide.samples);
  const mergedFraction = measureMergedFraction(strokes);
  const collisionCount = countCollisions(components);
  const score =
    scoreLayout(components, fitError) +
    SCORE_WEIGHTS.mergedFraction * mergedFraction ** 2 +
    SCORE_WEIGHTS.collision * collisionCount +
    SCORE_WEIGHTS.component * Math.max(FREE_COMPONENT_COUNT, components.length);
  return { strokes, components, guide, fitError, mergedFraction, collisionCount, score };
}

/** Without a guide, nothing else would notice parts in the wrong boxes. */
function isSimpleLayout(components: readonly PlacedComponent[]): boolean {
  return (
    components.length <= MAX_UNGUIDED_COMPONENT_COUNT &&
    components.every(
      ({ position, selectionCost }) => !position.isOverlaid && selectionCost <= MAX_UNGUIDED_SELECTION_COST,
    )
  );
}

function isFitAccepted({ fitError, components }: Composition): boolean {
  if (fitError === null) return isSimpleLayout(components);
  return (
    fitError.overall <= MAX_FIT_ERROR.overall &&
    fitError.worstStroke <= MAX_FIT_ERROR.worstStroke &&
    fitError.uncovered <= MAX_FIT_ERROR.uncovered
  );
}

/** Names the first test that `composition` fails, or returns null when it may be shipped. */
export function findDefect(composition: Composition, standardSequence: string): string | null {
  if (!isFitAccepted(composition)) return 'poorFit';
  if (composition.mergedFraction > MAX_MERGED_FRACTION) return 'mergedStrokes';
  const maxCollisionCount = composition.guide ? MAX_GUIDED_COLLISION_COUNT : 0;
  if (composition.collisionCount > maxCollisionCount) return 'collidingComponents';
  return findGlyphFaults(renderStrokes(composition.strokes), standardSequence).at(0)?.rule ?? null;
}
