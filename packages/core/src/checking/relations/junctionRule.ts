import {
  BOX_SIZE,
  findCrossing,
  getDistance,
  getDistanceToPolyline,
  type Point,
  type Polyline,
} from '../../geometry';
import type { CheckInput } from '../checkInput';
import type { Comparison } from '../comparison';
import { MAX_ENDPOINT_DISTANCE } from '../positionRules';
import { createRejection, type Rejection, type StrokeRelation } from '../verdict';
import { getOwnInk } from './ownInk';

/** Medians run along the middle of thick strokes, so two strokes that touch leave up to this gap. */
const MAX_TOUCH_GAP = 0.06 * BOX_SIZE;
/** An overhang up to this length is hidden in the other stroke's thickness. */
const MAX_HIDDEN_OVERHANG = 0.025 * BOX_SIZE;
/** Ink that sticks out by this length does so deliberately (出头). */
const MIN_DELIBERATE_OVERHANG = 0.08 * BOX_SIZE;
/** An overhang or a gap of this length is more than an omitted brush entry and a finger's error explain. */
const MIN_CLEAR_DISTANCE = 0.12 * BOX_SIZE;
/** The fraction of a long overhang that the ink must keep. */
const MIN_KEPT_FRACTION = 0.4;
/** A junction this near an end of the other stroke is a corner, where overhang is a matter of style. */
const MIN_JUNCTION_INSET = 0.1 * BOX_SIZE;

/** One end of the ink and of the model; each polyline starts at that end. */
interface StrokeEnd {
  name: 'start' | 'end';
  ink: Polyline;
  model: Polyline;
}

/** How far the first point of `stroke` lies beyond `other`; negative if the stroke does not cross it. */
function getOverhang(stroke: Polyline, other: Polyline): number {
  const distance = getDistanceToPolyline(stroke[0], other);
  return findCrossing(stroke, other) ? distance : -distance;
}

function isInterior(point: Point, other: Polyline): boolean {
  return [other[0], other[other.length - 1]].every((end) => getDistance(point, end) >= MIN_JUNCTION_INSET);
}

/** The model sticks out by `modelOverhang`, and the ink ends at the other stroke or barely beyond it. */
function judgeCrossing(modelOverhang: number, overhangs: readonly number[]): StrokeRelation | null {
  const minKeptOverhang = Math.min(MIN_KEPT_FRACTION * modelOverhang, modelOverhang - MIN_CLEAR_DISTANCE);
  const limit = Math.max(MAX_HIDDEN_OVERHANG, minKeptOverhang);
  return overhangs.every((overhang) => overhang > -MIN_JUNCTION_INSET && overhang < limit)
    ? 'mustCross'
    : null;
}

/** The model ends on the other stroke, and the ink runs through it or ends far from it. */
function judgeTouching([overhang, ownOverhang]: readonly number[]): StrokeRelation | null {
  if (overhang >= MAX_TOUCH_GAP && ownOverhang >= MIN_DELIBERATE_OVERHANG) return 'mustNotCross';
  return Math.abs(overhang) >= MAX_TOUCH_GAP && ownOverhang <= -MIN_CLEAR_DISTANCE ? 'mustTouch' : null;
}

function findBrokenRelation(
  input: CheckInput,
  otherIndex: number,
  { ink, model }: StrokeEnd,
): StrokeRelation | null {
  const median = input.medians[otherIndex];
  const modelDistance = getDistanceToPolyline(model[0], median);
  // An error that is small beside the end's distance from the other stroke breaks no relation.
  if (modelDistance > 2 * getDistance(ink[0], model[0])) return null;
  const crossing = findCrossing(model, median);
  if (!isInterior(crossing ?? model[0], median)) return null;
  const isCrossing = crossing !== null && modelDistance >= MIN_CLEAR_DISTANCE;
  const isTouching = modelDistance <= (crossing ? MAX_HIDDEN_OVERHANG : MAX_TOUCH_GAP);
  if (!isCrossing && !isTouching) return null;
  const overhangs = [median, getOwnInk(input, otherIndex)].map((other) => getOverhang(ink, other));
  return isCrossing ? judgeCrossing(modelDistance, overhangs) : judgeTouching(overhangs);
}

function checkEnd(input: CheckInput, end: StrokeEnd): Rejection | null {
  const error = getDistance(end.ink[0], end.model[0]);
  if (error < MAX_TOUCH_GAP) return null;
  for (let otherStrokeIndex = 0; otherStrokeIndex < input.strokeIndex; otherStrokeIndex++) {
    const type = findBrokenRelation(input, otherStrokeIndex, end);
    // Components touch by chance, and writers leave gaps. Only a start far from the previous stroke counts.
    const isStartOnPrevious = end.name === 'start' && otherStrokeIndex === input.strokeIndex - 1;
    if (type === 'mustTouch' && !(isStartOnPrevious && error > MAX_ENDPOINT_DISTANCE)) continue;
    if (type) return createRejection(end.name, { type, otherStrokeIndex });
  }
  return null;
}

/** Each end must stick out of an earlier stroke (力), or rest on it (刀), as the model's does. */
export function findJunctionFault(input: CheckInput, { ink, model }: Comparison): Rejection | null {
  return (
    checkEnd(input, { name: 'start', ink: ink.vertices, model: model.vertices }) ??
    checkEnd(input, { name: 'end', ink: [...ink.vertices].reverse(), model: [...model.vertices].reverse() })
  );
}
