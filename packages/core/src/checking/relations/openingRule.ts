import { BOX_SIZE, getDistanceToPolyline, type Polyline } from '../../geometry';
import type { CheckInput } from '../checkInput';
import type { Comparison } from '../comparison';
import { isBrushEntry } from '../modelStroke';
import type { StrokeShape } from '../strokeShape';
import { createRejection, type Rejection } from '../verdict';
import { getOwnInk } from './ownInk';

const MAX_JOIN_GAP = 0.08 * BOX_SIZE;
/** A smaller opening is too narrow for a finger to aim at three heights. */
const MIN_OPENING_HEIGHT = 0.18 * BOX_SIZE;
/** The closures that pass for each of the three forms. They overlap, so that doubtful ink passes as either. */
const OPEN = { min: -Infinity, max: 0.4 };
const HALF_CLOSED = { min: 0.27, max: 0.75 };
const CLOSED = { min: 0.65, max: Infinity };
/** Protects faithful ink where a model's own closure is near a threshold. */
const MIN_CLOSURE_ERROR = 0.15;
/** In a component (记, 起) the closure makes no other character, so it must be off by more than a finger's error. */
const MIN_COMPONENT_CLOSURE_ERROR = 0.35;
/** The strokes of the opening and its side. */
const FORM_STROKE_COUNT = 3;

/** Whether `upper` and `lower` join on the right to form コ, whose open left side `side` runs down. */
function formsOpening([upper, lower]: readonly Polyline[], side: Polyline): boolean {
  return (
    lower[0][1] - upper[0][1] >= MIN_OPENING_HEIGHT &&
    Math.abs(lower[0][0] - upper[0][0]) <= MAX_JOIN_GAP &&
    getDistanceToPolyline(upper[upper.length - 1], lower) <= MAX_JOIN_GAP &&
    getDistanceToPolyline(lower[0], side) <= MAX_JOIN_GAP &&
    side[side.length - 1][1] > lower[0][1]
  );
}

/** 0 when height `y` is at the foot of the opening, and 1 at its top. */
function getClosure([upper, lower]: readonly Polyline[], y: number): number {
  return (lower[0][1] - y) / (lower[0][1] - upper[0][1]);
}

/** Only half of a slanted brush entry looks like part of the side. */
function getVisibleTop({ segments, vertices }: StrokeShape): number {
  const hasEntry = segments.length > 1 && isBrushEntry(segments[0], 0);
  return hasEntry ? (vertices[0][1] + vertices[1][1]) / 2 : vertices[0][1];
}

/** The stroke that follows an opening must leave it open, half closed or closed as the model does (己, 已, 巳). */
export function findOpeningFault(input: CheckInput, { ink, model }: Comparison): Rejection | null {
  const [upperIndex, lowerIndex] = [input.strokeIndex - 2, input.strokeIndex - 1];
  const opening = [input.medians[upperIndex], input.medians[lowerIndex]];
  if (upperIndex < 0 || !formsOpening(opening, model.points)) return null;
  const modelClosure = getClosure(opening, model.points[0][1]);
  const inkTop = ink.points[0][1];
  const minError = input.medians.length > FORM_STROKE_COUNT ? MIN_COMPONENT_CLOSURE_ERROR : MIN_CLOSURE_ERROR;
  if (Math.abs(getClosure(opening, inkTop) - modelClosure) < minError) return null;

  const form = [OPEN, HALF_CLOSED].find(({ max }) => modelClosure <= max) ?? CLOSED;
  const ownOpening = [getOwnInk(input, upperIndex), getOwnInk(input, lowerIndex)];
  // The form must be wrong in the writer's own ink, and by more than the snapped strokes make it right.
  const getClosures = (y: number): number[] => {
    const ownClosure = getClosure(ownOpening, y);
    return [ownClosure, (ownClosure + getClosure(opening, y)) / 2];
  };
  if (Math.max(...getClosures(getVisibleTop(ink))) < form.min) {
    return form === CLOSED
      ? createRejection('start', { type: 'mustTouch', otherStrokeIndex: upperIndex })
      : createRejection('start', { type: 'mustCross', otherStrokeIndex: lowerIndex });
  }
  if (Math.min(...getClosures(inkTop)) > form.max) {
    return form === OPEN
      ? createRejection('start', { type: 'mustNotCross', otherStrokeIndex: lowerIndex })
      : createRejection('start', { type: 'mustLeaveGap', otherStrokeIndex: upperIndex });
  }
  return null;
}
