import { BOX_SIZE, getBoundingBox, getCentroid, getDistance, type BoundingBox } from '../geometry';
import type { StrokeResult } from '../writing';
import {
  getWrittenCharacter,
  type ModelStrokes,
  type Polylines,
  type WrittenCharacter,
} from './writtenCharacter';

export const PASSING_SCORE = 60;

const FIRST_TRY_WEIGHT = 0.7;
const STRUCTURE_WEIGHT = 0.3;
const MAX_CENTROID_OFFSET = 0.1 * BOX_SIZE;
const CENTROID_PENALTY = 10;
/** The box of a flat character such as 一 has almost no area, so a small offset would empty the overlap. */
const MIN_BOX_SIDE = 0.25 * BOX_SIZE;

export interface AttemptScore {
  /** An integer from 0 to 100. */
  score: number;
  /** An integer from 0 to 100. */
  structureScore: number;
  firstTryCount: number;
}

function getPaddedBox(polylines: Polylines): BoundingBox {
  const { left, top, right, bottom } = getBoundingBox(polylines.flat());
  const paddingX = Math.max(0, MIN_BOX_SIDE - (right - left)) / 2;
  const paddingY = Math.max(0, MIN_BOX_SIDE - (bottom - top)) / 2;
  return { left: left - paddingX, top: top - paddingY, right: right + paddingX, bottom: bottom + paddingY };
}

function getArea({ left, top, right, bottom }: BoundingBox): number {
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

function getIntersectionOverUnion(first: BoundingBox, second: BoundingBox): number {
  const intersection = getArea({
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  });
  return intersection / (getArea(first) + getArea(second) - intersection);
}

function scoreStructure({ medians, inks }: WrittenCharacter): number {
  const overlap = getIntersectionOverUnion(getPaddedBox(inks), getPaddedBox(medians));
  const isOffCenter = getDistance(getCentroid(inks), getCentroid(medians)) > MAX_CENTROID_OFFSET;
  return Math.max(0, Math.round(100 * overlap - (isOffCenter ? CENTROID_PENALTY : 0)));
}

/** An unfinished attempt scores 0, so that giving up on the last stroke cannot pass. */
export function scoreAttempt(strokes: ModelStrokes, results: readonly StrokeResult[]): AttemptScore {
  const firstTryCount = results.filter((result) => result.ok).length;
  const character = getWrittenCharacter(strokes, results);
  if (!character) return { score: 0, structureScore: 0, firstTryCount };
  const structureScore = scoreStructure(character);
  const firstTryScore = (firstTryCount / strokes.length) * 100;
  const score = Math.round(FIRST_TRY_WEIGHT * firstTryScore + STRUCTURE_WEIGHT * structureScore);
  return { score, structureScore, firstTryCount };
}
