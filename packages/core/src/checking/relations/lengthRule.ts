import { BOX_SIZE, getDistance, getPolylineLength, interpolatePoint, type Point } from '../../geometry';
import type { CheckInput } from '../checkInput';
import type { Comparison } from '../comparison';
import { getAngle, getChordHeading, RIGHT } from '../headings';
import { createRejection, type Rejection } from '../verdict';
import { getOwnInk } from './ownInk';

const MAX_TILT = 15;
const MIN_STRAIGHTNESS = 0.9;
/** Horizontals are stacked when their midpoints are within these distances across and down. */
const MAX_CENTER_OFFSET = 0.06 * BOX_SIZE;
const MAX_SPACING = 0.35 * BOX_SIZE;
/** A smaller difference in the model is one of style, and does not make another character. */
const MIN_LENGTH_DIFFERENCE = 0.15 * BOX_SIZE;
/** The fraction of the model's difference that the ink must keep. */
const MIN_KEPT_FRACTION = 0.4;

function getSpan(points: readonly Point[]): number {
  return getDistance(points[0], points[points.length - 1]);
}

function getMidpoint(points: readonly Point[]): Point {
  return interpolatePoint(points[0], points[points.length - 1], 0.5);
}

function isHorizontal(points: readonly Point[]): boolean {
  return (
    getAngle(getChordHeading(points), RIGHT) <= MAX_TILT &&
    getSpan(points) >= MIN_STRAIGHTNESS * getPolylineLength(points)
  );
}

/** The latest earlier horizontal, if the expected stroke is a horizontal stacked with it; otherwise -1. */
function findStackedHorizontal({ medians, strokeIndex }: CheckInput): number {
  if (!isHorizontal(medians[strokeIndex])) return -1;
  const otherIndex = medians.slice(0, strokeIndex).map(isHorizontal).lastIndexOf(true);
  if (otherIndex < 0) return -1;
  const [x, y] = getMidpoint(medians[strokeIndex]);
  const [otherX, otherY] = getMidpoint(medians[otherIndex]);
  return Math.abs(x - otherX) <= MAX_CENTER_OFFSET && Math.abs(y - otherY) <= MAX_SPACING ? otherIndex : -1;
}

/** Of two stacked horizontals, the one that is clearly longer in the model must be longer (未 and 末, 土 and 士). */
export function findLengthFault(input: CheckInput, { ink, model }: Comparison): Rejection | null {
  const otherStrokeIndex = findStackedHorizontal(input);
  if (otherStrokeIndex < 0) return null;
  const median = input.medians[otherStrokeIndex];
  const modelDifference = getSpan(model.vertices) - getSpan(median);
  if (Math.abs(modelDifference) < MIN_LENGTH_DIFFERENCE) return null;
  const getKeptFraction = (other: readonly Point[]): number =>
    (getSpan(ink.vertices) - getSpan(other)) / modelDifference;
  const snappedFraction = getKeptFraction(median);
  const ownFraction = getKeptFraction(getOwnInk(input, otherStrokeIndex));
  // Lengths that are swapped in the writer's own ink outweigh a smaller difference from the snapped stroke.
  const isBroken =
    Math.max(snappedFraction, ownFraction) < MIN_KEPT_FRACTION || snappedFraction + ownFraction < 0;
  const type = modelDifference > 0 ? 'mustBeLonger' : 'mustBeShorter';
  return isBroken ? createRejection('end', { type, otherStrokeIndex }) : null;
}
