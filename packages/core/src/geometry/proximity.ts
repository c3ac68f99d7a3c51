import type { Point } from './point';
import { interpolatePoint } from './polyline';

/** The distance from `point` to the nearest point of `polyline`, which has at least two points. */
export function getDistanceToPolyline(point: Point, polyline: readonly Point[]): number {
  let minSquaredDistance = Infinity;
  for (let index = 1; index < polyline.length; index++) {
    const from = polyline[index - 1];
    const edgeX = polyline[index][0] - from[0];
    const edgeY = polyline[index][1] - from[1];
    const x = point[0] - from[0];
    const y = point[1] - from[1];
    const projection = (x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const squaredDistance = (x - fraction * edgeX) ** 2 + (y - fraction * edgeY) ** 2;
    if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
  }
  return Math.sqrt(minSquaredDistance);
}

/** Positive when `point` is clockwise of the line from `from` to `to`, and negative when anticlockwise. */
function getSide(from: Point, to: Point, point: Point): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}

/** The first point along `polyline`'s edges at which it crosses `other`, or null. */
export function findCrossing(polyline: readonly Point[], other: readonly Point[]): Point | null {
  for (let index = 1; index < polyline.length; index++) {
    const from = polyline[index - 1];
    const to = polyline[index];
    for (let otherIndex = 1; otherIndex < other.length; otherIndex++) {
      const otherFrom = other[otherIndex - 1];
      const otherTo = other[otherIndex];
      if (getSide(from, to, otherFrom) > 0 === getSide(from, to, otherTo) > 0) continue;
      const fromSide = getSide(otherFrom, otherTo, from);
      const toSide = getSide(otherFrom, otherTo, to);
      if (fromSide > 0 !== toSide > 0) return interpolatePoint(from, to, fromSide / (fromSide - toSide));
    }
  }
  return null;
}
