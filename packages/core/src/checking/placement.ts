import { BOX_SIZE, getDistance, interpolatePoint, type Point } from '../geometry';
import type { CheckInput, Placement } from './checkInput';
import { findPositionFault, getOffset, type PositionFault } from './positionRules';
import { LAST_SAMPLE } from './strokeShape';

/** How far lenient placement moves a median, and how far it extends each end. */
const MAX_ADJUSTMENT = 0.1 * BOX_SIZE;
/** Earlier strokes predict the drift within about this distance, the size of a component. */
const DRIFT_RADIUS = 0.3 * BOX_SIZE;
/** Ridge penalties, which keep the fit near the identity while there are few strokes. */
const OFFSET_PENALTY = 0.1;
const SCALE_PENALTY = 0.02 * BOX_SIZE ** 2;
const MAX_DRIFT_OFFSET = 0.15 * BOX_SIZE;
const MAX_DRIFT_SCALE = 0.3;

/** Moves the samples of a median to where the writer is expected to put them. */
export type Alignment = (samples: readonly Point[]) => readonly Point[];

export const keepPosition: Alignment = (samples) => samples;

/** An end of an earlier median, and where the writer put it. */
interface Anchor {
  model: Point;
  ink: Point;
}

function clampMagnitude(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

/** Moves `target` by the error that both ends of `ink` share. An error at one end only moves nothing. */
function shiftTarget(ink: readonly Point[], target: readonly Point[]): Point[] {
  const startOffset = getOffset(target[0], ink[0]);
  const endOffset = getOffset(target[LAST_SAMPLE], ink[LAST_SAMPLE]);
  const [x, y] = interpolatePoint(startOffset, endOffset, 0.5);
  const maxShift = Math.min(MAX_ADJUSTMENT, Math.hypot(...startOffset), Math.hypot(...endOffset));
  const factor = Math.min(1, maxShift / (Math.hypot(x, y) || 1));
  return target.map((point) => [point[0] + x * factor, point[1] + y * factor]);
}

/** Enlarges `target` about the midpoint of its ends, by as much as both ends of `ink` overshoot. */
function enlargeTarget(ink: readonly Point[], target: readonly Point[]): Point[] {
  const center = interpolatePoint(target[0], target[LAST_SAMPLE], 0.5);
  const radius = getDistance(center, target[0]) || 1;
  const inkRadius = Math.min(getDistance(center, ink[0]), getDistance(center, ink[LAST_SAMPLE]));
  const growth = Math.max(0, Math.min(MAX_ADJUSTMENT, inkRadius - radius));
  return target.map((point) => interpolatePoint(center, point, 1 + growth / radius));
}

/** The distance limit that `ink` exceeds. Lenient placement also tries `target` moved, then enlarged. */
export function findPlacementFault(
  ink: readonly Point[],
  target: readonly Point[],
  tolerance: number,
  placement: Placement,
): PositionFault | null {
  const fault = findPositionFault(ink, target, tolerance);
  if (!fault || placement === 'standard') return fault;
  const shiftedTarget = shiftTarget(ink, target);
  const shiftedFault = findPositionFault(ink, shiftedTarget, tolerance);
  if (!shiftedFault) return null;
  return findPositionFault(ink, enlargeTarget(ink, shiftedTarget), tolerance) ? shiftedFault : null;
}

/** Fits error = offset + scale × (position − center) along `axis`, by weighted ridge regression. */
function fitAxis(
  anchors: readonly Anchor[],
  weights: readonly number[],
  center: Point,
  axis: 0 | 1,
): (value: number) => number {
  let weightSum = OFFSET_PENALTY;
  let positionSum = 0;
  let squareSum = SCALE_PENALTY;
  let errorSum = 0;
  let productSum = 0;
  anchors.forEach(({ model, ink }, index) => {
    const x = model[axis] - center[axis];
    const error = ink[axis] - model[axis];
    weightSum += weights[index];
    positionSum += weights[index] * x;
    squareSum += weights[index] * x * x;
    errorSum += weights[index] * error;
    productSum += weights[index] * x * error;
  });
  const determinant = weightSum * squareSum - positionSum * positionSum;
  const offset = clampMagnitude(
    (squareSum * errorSum - positionSum * productSum) / determinant,
    MAX_DRIFT_OFFSET,
  );
  const scale = clampMagnitude(
    (weightSum * productSum - positionSum * errorSum) / determinant,
    MAX_DRIFT_SCALE,
  );
  return (value) => value + offset + scale * (value - center[axis]);
}

function getAnchors({ medians, acceptedStrokes, strokeIndex }: CheckInput): Anchor[] {
  return medians.slice(0, strokeIndex).flatMap((median, index) => {
    const ink = acceptedStrokes[index];
    if (!ink?.length) return [];
    return [
      { model: median[0], ink: ink[0] },
      { model: median[median.length - 1], ink: ink[ink.length - 1] },
    ];
  });
}

/** Continues the offset and scale with which the writer has written the nearby strokes so far. */
export function createDriftAlignment(input: CheckInput): Alignment {
  const anchors = getAnchors(input);
  return (samples) => {
    const center = interpolatePoint(samples[0], samples[LAST_SAMPLE], 0.5);
    const weights = anchors.map(({ model }) =>
      Math.exp(-((getDistance(model, center) / DRIFT_RADIUS) ** 2) / 2),
    );
    const alignX = fitAxis(anchors, weights, center, 0);
    const alignY = fitAxis(anchors, weights, center, 1);
    return samples.map((point) => [alignX(point[0]), alignY(point[1])]);
  };
}
