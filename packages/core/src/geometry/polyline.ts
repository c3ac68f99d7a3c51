import type { Point, TimedPoint } from './point';

// These loops index their points: destructuring runs the iterator protocol, which is slow without a JIT.

export function getDistance(from: Point, to: Point): number {
  const x = to[0] - from[0];
  const y = to[1] - from[1];
  return Math.sqrt(x * x + y * y);
}

export function getPolylineLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}

export function removeTimes(points: readonly TimedPoint[]): Point[] {
  return points.map((point) => [point[0], point[1]]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** The centre of mass of `polylines` as wires of equal density, so point density has no effect. */
export function getCentroid(polylines: readonly (readonly Point[])[]): Point {
  let sumX = 0;
  let sumY = 0;
  let totalLength = 0;
  for (const points of polylines) {
    for (let index = 1; index < points.length; index++) {
      const length = getDistance(points[index - 1], points[index]);
      sumX += ((points[index - 1][0] + points[index][0]) / 2) * length;
      sumY += ((points[index - 1][1] + points[index][1]) / 2) * length;
      totalLength += length;
    }
  }
  return totalLength === 0 ? polylines[0][0] : [sumX / totalLength, sumY / totalLength];
}

/** `pointCount` (2 or more) points at equal arc-length steps, from the first of `points` to the last. */
export function resamplePolyline(points: readonly Point[], pointCount: number): Point[] {
  const step = getPolylineLength(points) / (pointCount - 1);
  const samples: Point[] = [points[0]];
  let segmentOffset = 0;
  for (let index = 1; index < points.length && step > 0; index++) {
    const length = getDistance(points[index - 1], points[index]);
    while (samples.length < pointCount - 1 && samples.length * step < segmentOffset + length) {
      const fraction = (samples.length * step - segmentOffset) / length;
      samples.push(interpolatePoint(points[index - 1], points[index], fraction));
    }
    segmentOffset += length;
  }
  while (samples.length < pointCount) samples.push(points[points.length - 1]);
  return samples;
}

/** `points` less their first `length` units of arc length; the last point alone if they are shorter. */
export function trimPolylineStart(points: readonly Point[], length: number): Point[] {
  let remainingLength = length;
  for (let index = 1; index < points.length; index++) {
    const step = getDistance(points[index - 1], points[index]);
    if (step > remainingLength) {
      return [
        interpolatePoint(points[index - 1], points[index], remainingLength / step),
        ...points.slice(index),
      ];
    }
    remainingLength -= step;
  }
  return points.slice(-1);
}
