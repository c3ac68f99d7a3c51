import {
  BOX_SIZE,
  getDistance,
  getPolylineLength,
  resamplePolyline,
  trimPolylineStart,
  type Point,
} from '../geometry';
import { SAMPLE_COUNT, type StrokeShape } from './strokeShape';

/** A direction spans this many samples, which averages out tremor. */
const DIRECTION_SPAN = 10;
/** Writers divide a stroke differently among its segments, so a direction may match this many samples away. */
const MATCH_WINDOW = 12;
const DIRECTION_COUNT = SAMPLE_COUNT - DIRECTION_SPAN;
/** The brush entry (顿笔), which a finger omits, is this fraction of a stroke, up to `MAX_ENTRY_LENGTH`. */
const ENTRY_FRACTION = 0.15;
const MAX_ENTRY_LENGTH = 0.07 * BOX_SIZE;
/** A resting finger reports points that wander within this distance, and add length but no direction. */
const REST_RADIUS = 0.0075 * BOX_SIZE;

function removeRests(points: readonly Point[]): Point[] {
  const keptPoints = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const hasMoved = getDistance(keptPoints[keptPoints.length - 1], points[index]) > REST_RADIUS;
    if (hasMoved || index === points.length - 1) keptPoints.push(points[index]);
  }
  return keptPoints;
}

function getUnitDirections(shape: StrokeShape): { xs: number[]; ys: number[] } {
  const points = removeRests(shape.points);
  const entryLength = Math.min(MAX_ENTRY_LENGTH, ENTRY_FRACTION * getPolylineLength(points));
  const samples = resamplePolyline(trimPolylineStart(points, entryLength), SAMPLE_COUNT);
  const xs: number[] = [];
  const ys: number[] = [];
  for (let index = 0; index < DIRECTION_COUNT; index++) {
    const from = samples[index];
    const to = samples[index + DIRECTION_SPAN];
    const length = getDistance(from, to) || 1;
    xs.push((to[0] - from[0]) / length);
    ys.push((to[1] - from[1]) / length);
  }
  return { xs, ys };
}

/** The mean cosine between each direction of `ink` and the best nearby direction of `model`. */
export function getDirectionCosine(ink: StrokeShape, model: StrokeShape): number {
  const inkDirections = getUnitDirections(ink);
  const { xs, ys } = getUnitDirections(model);
  let sum = 0;
  for (let index = 0; index < DIRECTION_COUNT; index++) {
    const x = inkDirections.xs[index];
    const y = inkDirections.ys[index];
    const lastIndex = Math.min(DIRECTION_COUNT - 1, index + MATCH_WINDOW);
    let bestCosine = -1;
    for (let modelIndex = Math.max(0, index - MATCH_WINDOW); modelIndex <= lastIndex; modelIndex++) {
      const cosine = x * xs[modelIndex] + y * ys[modelIndex];
      if (cosine > bestCosine) bestCosine = cosine;
    }
    sum += bestCosine;
  }
  return sum / DIRECTION_COUNT;
}
