import type { Point } from '../geometry';

export const RIGHT = 0;
export const DOWN_RIGHT = 45;
export const DOWN = 90;
export const LEFT = 180;

/** The heading from `from` to `to` in degrees: 0 is right, 90 is down and -90 is up. */
export function getHeading(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** The heading from the first of `points` to the last. */
export function getChordHeading(points: readonly Point[]): number {
  return getHeading(points[0], points[points.length - 1]);
}

/** The angle between two headings, from 0 to 180. */
export function getAngle(first: number, second: number): number {
  return Math.abs(((second - first + 540) % 360) - 180);
}
