import type { Point } from '../geometry';

/** The heading from `from` to `to` in degrees: 0 is right, 90 is down and -90 is up. */
export function getHeading(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** The signed turn from heading `from` to heading `to`, from -180 to 180; positive is clockwise. */
export function getTurn(from: number, to: number): number {
  return ((to - from + 540) % 360) - 180;
}

/** The unsigned angle between two headings. */
export function getAngle(first: number, second: number): number {
  return Math.abs(getTurn(first, second));
}
