import type { Point, TimedPoint } from './point';

export interface BoundingBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The smallest axis-aligned box around `points`, which must not be empty. */
export function getBoundingBox(points: readonly (Point | TimedPoint)[]): BoundingBox {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of points) {
    box.left = Math.min(box.left, point[0]);
    box.top = Math.min(box.top, point[1]);
    box.right = Math.max(box.right, point[0]);
    box.bottom = Math.max(box.bottom, point[1]);
  }
  return box;
}
