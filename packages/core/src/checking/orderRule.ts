import { BOX_SIZE, getDistance, resamplePolyline, trimPolylineStart, type Point } from '../geometry';
import type { CheckInput } from './checkInput';
import { compareStroke, type Comparison } from './comparison';
import { analyzeModelStroke } from './modelStroke';
import { findPlacementFault, type Alignment } from './placement';
import { getMeanDistance, getMeanOffset, GRID_TOLERANCES, MAX_ENDPOINT_DISTANCE } from './positionRules';
import { findShapeFault, findShortfall } from './shapeRules';
import { LAST_SAMPLE, SAMPLE_COUNT } from './strokeShape';

const DIRECTION_WEIGHT = 0.1 * BOX_SIZE;
/** A later stroke must cost this much less; of two near-equal matches, the writer meant the expected one. */
const MIN_COST_ADVANTAGE = 0.02 * BOX_SIZE;
/** A later stroke that the ink does not pass explains a miss only under this fraction of the cost limit. */
const MAX_FAILED_COST_FRACTION = 0.5;
/** Ink under this fraction of the model's length may be the expected stroke, stopped early. */
const MAX_STOPPED_FRACTION = 0.75;
const MAX_CANDIDATE_DISTANCE = 2 * MAX_ENDPOINT_DISTANCE;

/** The error of position plus the error of shape, which is what remains with the centroids aligned. */
function getDistanceCost(ink: readonly Point[], target: readonly Point[]): number {
  return getMeanDistance(ink, target) + getMeanDistance(ink, target, getMeanOffset(ink, target));
}

function getDirectionCost({ directionCosine }: Comparison): number {
  return DIRECTION_WEIGHT * (1 - directionCosine);
}

/** The cost of reading the ink as the expected stroke written backwards, or stopped early. */
function getMistakeCost({ ink, model }: Comparison, target: readonly Point[]): number {
  const backwardTarget = [...target].reverse();
  const backwardsCost = getDistanceCost(ink.samples, backwardTarget);
  if (ink.length > MAX_STOPPED_FRACTION * model.length) return backwardsCost;
  const writtenPart = trimPolylineStart(backwardTarget, model.length - ink.length).reverse();
  return Math.min(backwardsCost, getDistanceCost(ink.samples, resamplePolyline(writtenPart, SAMPLE_COUNT)));
}

function isCandidate(ink: readonly Point[], median: readonly Point[]): boolean {
  return (
    getDistance(ink[0], median[0]) <= MAX_CANDIDATE_DISTANCE &&
    getDistance(ink[LAST_SAMPLE], median[median.length - 1]) <= MAX_CANDIDATE_DISTANCE
  );
}

/** Uses the loosest limits whatever the options, so that a stricter option never accepts more. */
function passesAsLaterStroke(comparison: Comparison, target: readonly Point[]): boolean {
  return (
    !findPlacementFault(comparison.ink.samples, target, GRID_TOLERANCES.mi, 'lenient') &&
    !findShapeFault(comparison, GRID_TOLERANCES.mi, 'lenient') &&
    !findShortfall(comparison, target, 'lenient')
  );
}

/**
 * The index of the later stroke that the ink matches better than the expected one, or null.
 * When the ink `hasFailed` as the expected stroke, a later stroke must also explain it better than a
 * mistake in the expected one does.
 */
export function findLaterStroke(
  input: CheckInput,
  expected: Comparison,
  align: Alignment,
  hasFailed: boolean,
): number | null {
  const { ink } = expected;
  const expectedTarget = align(expected.model.samples);
  const costLimit =
    getDistanceCost(ink.samples, expectedTarget) + getDirectionCost(expected) - MIN_COST_ADVANTAGE;
  let bestIndex: number | null = null;
  let bestCost = hasFailed ? Math.min(costLimit, getMistakeCost(expected, expectedTarget)) : costLimit;
  for (let index = input.strokeIndex + 1; index < input.medians.length; index++) {
    if (!isCandidate(ink.samples, input.medians[index])) continue;
    const target = align(resamplePolyline(input.medians[index], SAMPLE_COUNT));
    const distanceCost = getDistanceCost(ink.samples, target);
    if (distanceCost >= bestCost) continue;
    const comparison = compareStroke(ink, analyzeModelStroke(input, index));
    const cost = distanceCost + getDirectionCost(comparison);
    if (cost >= bestCost) continue;
    if (
      (hasFailed && cost < MAX_FAILED_COST_FRACTION * costLimit) ||
      passesAsLaterStroke(comparison, target)
    ) {
      bestIndex = index;
      bestCost = cost;
    }
  }
  return bestIndex;
}
