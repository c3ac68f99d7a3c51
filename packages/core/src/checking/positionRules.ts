import { BOX_SIZE, getDistance, type Grid, type Point } from '../geometry';
import { LAST_SAMPLE, SAMPLE_COUNT } from './strokeShape';

export const MAX_ENDPOINT_DISTANCE = 0.15 * BOX_SIZE;
const MAX_MEAN_DISTANCE = 0.12 * BOX_SIZE;

/** The factor by which each grid multiplies the specification's limits. */
export const GRID_TOLERANCES: Record<Grid, number> = { mi: 1, tian: 0.8 };

export type PositionFault = 'start' | 'end' | 'path';

export function getOffset(from: Point, to: Point): Point {
  return [to[0] - from[0], to[1] - from[1]];
}

/** The mean of the offsets from the samples of `model` to those of `ink`. */
export function getMeanOffset(ink: readonly Point[], model: readonly Point[]): Point {
  let x = 0;
  let y = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    x += ink[index][0] - model[index][0];
    y += ink[index][1] - model[index][1];
  }
  return [x / SAMPLE_COUNT, y / SAMPLE_COUNT];
}

/** The mean distance between corresponding samples, with `model` moved by `offset`. */
export function getMeanDistance(
  ink: readonly Point[],
  model: readonly Point[],
  offset: Point = [0, 0],
): number {
  let sum = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const x = ink[index][0] - model[index][0] - offset[0];
    const y = ink[index][1] - model[index][1] - offset[1];
    sum += Math.sqrt(x * x + y * y);
  }
  return sum / SAMPLE_COUNT;
}

/** The first of the specification's three distance limits that the samples of `ink` exceed. */
export function findPositionFault(
  ink: readonly Point[],
  model: readonly Point[],
  tolerance: number,
): PositionFault | null {
  if (getDistance(ink[0], model[0]) > MAX_ENDPOINT_DISTANCE * tolerance) return 'start';
  if (getDistance(ink[LAST_SAMPLE], model[LAST_SAMPLE]) > MAX_ENDPOINT_DISTANCE * tolerance) return 'end';
  return getMeanDistance(ink, model) > MAX_MEAN_DISTANCE * tolerance ? 'path' : null;
}
