import type { Point } from '@inkgrid/core';

/** Parses the `x,y` notation of the tables. */
export function parsePoint(text: string): Point {
  const [x, y] = text.split(',').map(Number);
  return [x, y];
}
