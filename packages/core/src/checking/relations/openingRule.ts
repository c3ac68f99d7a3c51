import { BOX_SIZE, getDistanceToPolyline, type Point } from '../../geometry';
import type { CheckInput } from '../checkInput';
import type { Comparison } from '../comparison';
import { createRejection, type Rejection } from '../verdict';
import { getOwnInk } from './ownInk';

const MAX_JOIN_GAP = 0.08 * BOX_SIZE;
/** A smaller opening is too narrow for a finger to aim at three heights. */
const MIN_OPENING_HEIGHT = 0.18 * BOX_SIZE;
/** The fractions of the opening from which it counts as half closed, and as closed. */
const CLOSURE_THRESHOLDS = [0.375, 0.7];
const CLOSED_LEVEL = CLOSURE_THRESHOLDS.length;
/** Protects faithful ink where a model's own closure is near a threshold. */
const MIN_CLOSURE_ERROR = 0.15;

type Polyline = readonly Point[];

/** Whether `upper` and `lower` join on the right to form コ, whose open left side `side` runs down. */
function formsOpening(upper: Polyline, lower: Polyline, side: Polyline): boolean {
  return (
    lower[0][1] - upper[0][1] >= MIN_OPENING_HEIGHT &&
    Math.abs(lower[0][0] - upper[0][0]) <= MAX_JOIN_GAP &&
    getDistanceToPolyline(upper[upper.length - 1], lower) <= MAX_JOIN_GAP &&
    getDistanceToPolyline(lower[0], side) <= MAX_JOIN_GAP &&
    side[side.length - 1][1] > lower[0][1]
  );
}

/** 0 when `side` starts at the foot of the opening, and 1 at its top. */
function getClosure(upper: Polyline, lower: Polyline, side: Polyline): number {
  return (lower[0][1] - side[0][1]) / (lower[0][1] - upper[0][1]);
}

function getLevel(closure: number): number {
  return CLOSURE_THRESHOLDS.filter((threshold) => closure >= threshold).length;
}

/** The stroke that follows an opening must leave it open, half closed or closed as the model does (己, 已, 巳). */
export function findOpeningFault(input: CheckInput, { ink, model }: Comparison): Rejection | null {
  const [upperIndex, lowerIndex] = [input.strokeIndex - 2, input.strokeIndex - 1];
  if (upperIndex < 0) return null;
  const [upper, lower] = [input.medians[upperIndex], input.medians[lowerIndex]];
  if (!formsOpening(upper, lower, model.points)) return null;
  const modelClosure = getClosure(upper, lower, model.points);
  const closure = getClosure(upper, lower, ink.points);
  if (Math.abs(closure - modelClosure) < MIN_CLOSURE_ERROR) return null;
  const ownClosure = getClosure(getOwnInk(input, upperIndex), getOwnInk(input, lowerIndex), ink.points);
  const modelLevel = getLevel(modelClosure);
  const levels = [closure, ownClosure].map(getLevel);
  if (levels.every((level) => level < modelLevel)) {
    return modelLevel === CLOSED_LEVEL
      ? createRejection('start', { type: 'mustTouch', otherStrokeIndex: upperIndex })
      : createRejection('start', { type: 'mustCross', otherStrokeIndex: lowerIndex });
  }
  if (levels.every((level) => level > modelLevel)) {
    return modelLevel === 0
      ? createRejection('start', { type: 'mustNotCross', otherStrokeIndex: lowerIndex })
      : createRejection('start', { type: 'mustLeaveGap', otherStrokeIndex: upperIndex });
  }
  return null;
}
