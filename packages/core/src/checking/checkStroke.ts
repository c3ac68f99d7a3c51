import { getDirection } from '../geometry';
import type { CheckInput } from './checkInput';
import { compareStroke, type Comparison } from './comparison';
import { explainPositionFault } from './explainPositionFault';
import { analyzeModelStroke } from './modelStroke';
import { findLaterStroke } from './orderRule';
import { createDriftAlignment, findPlacementFault, keepPosition, type Alignment } from './placement';
import { getMeanOffset, GRID_TOLERANCES } from './positionRules';
import { findRelationFault } from './relations';
import { findShapeFault, findShortfall } from './shapeRules';
import { analyzeStroke, isTap } from './strokeShape';
import { createRejection, type Rejection, type RejectionDetail, type StrokeVerdict } from './verdict';

/** The details that blame position alone. */
const OFFSET_DETAILS: ReadonlySet<RejectionDetail['type']> = new Set(['startOffset', 'endOffset', 'offPath']);

/** Applies every rule, with the medians moved by `align`. */
function findRejection(input: CheckInput, comparison: Comparison, align: Alignment): Rejection | null {
  const { placement } = input;
  const tolerance = GRID_TOLERANCES[input.grid];
  const target = align(comparison.model.samples);
  const positionFault = findPlacementFault(comparison.ink.samples, target, tolerance, placement);
  const otherFault =
    findShapeFault(comparison, tolerance, placement) ??
    findRelationFault(input, comparison) ??
    findShortfall(comparison, target, placement);
  const writtenStrokeIndex = findLaterStroke(input, comparison, align, Boolean(positionFault ?? otherFault));
  if (writtenStrokeIndex !== null)
    return createRejection('order', { type: 'laterStroke', writtenStrokeIndex });
  return positionFault ? explainPositionFault(comparison, positionFault, otherFault) : otherFault;
}

/** Lenient placement also accepts ink that continues the drift of the writer's earlier strokes. */
function findLenientRejection(input: CheckInput, comparison: Comparison): Rejection | null {
  const rejection = findRejection(input, comparison, keepPosition);
  if (!rejection) return null;
  return findRejection(input, comparison, createDriftAlignment(input)) ? rejection : null;
}

/** An offset that lenient placement would accept is described as the right shape out of position. */
function findStandardRejection(input: CheckInput, comparison: Comparison): Rejection | null {
  const rejection = findRejection(input, comparison, keepPosition);
  if (!rejection || !OFFSET_DETAILS.has(rejection.detail.type)) return rejection;
  if (findLenientRejection({ ...input, placement: 'lenient' }, comparison)) return rejection;
  const direction = getDirection(...getMeanOffset(comparison.ink.samples, comparison.model.samples));
  return createRejection(rejection.reason, { type: 'misplaced', direction });
}

/**
 * Judges `points` as stroke `strokeIndex` of the character whose model strokes are `medians`.
 * A tap, and ink with a coordinate that is not finite, is ignored. docs/checking.md lists the rules.
 */
export function checkStroke(input: CheckInput): StrokeVerdict {
  const { medians, strokeIndex, points, placement } = input;
  if (medians[strokeIndex] === undefined) {
    throw new RangeError(`strokeIndex ${strokeIndex} is not an index of the ${medians.length} medians`);
  }
  if (points.length === 0 || !points.every((point) => Number.isFinite(point[0] + point[1])))
    return { status: 'ignored' };
  const ink = analyzeStroke(points);
  const model = analyzeModelStroke(input, strokeIndex);
  if (isTap(ink) && !isTap(model)) return { status: 'ignored' };

  const findPlacedRejection = placement === 'lenient' ? findLenientRejection : findStandardRejection;
  return findPlacedRejection(input, compareStroke(ink, model)) ?? { status: 'accepted' };
}
