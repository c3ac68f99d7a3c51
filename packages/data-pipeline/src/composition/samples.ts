import { getDistance, getPolylineLength, type Point, resamplePolyline } from '@inkgrid/core';
import KDBush from 'kdbush';

/**
 * A point on a centre line. Its orientation is (cos 2θ, sin 2θ) of the tangent angle θ,
 * which is the same for both directions of travel, and shorter where lines meet.
 */
export interface Sample {
  x: number;
  y: number;
  cosine: number;
  sine: number;
}

export const SAMPLE_SPACING = 24;
const SKELETON_SPACING = 17;
const TANGENT_RADIUS = 24;

function createSample([x, y]: Point, sumXX: number, sumXY: number, sumYY: number): Sample {
  const total = sumXX + sumYY || 1;
  return { x, y, cosine: (sumXX - sumYY) / total, sine: (2 * sumXY) / total };
}

/** Samples the middle of equal pieces of `median`; like a skeleton, they stop short of its tips. */
export function sampleMedian(median: readonly Point[]): Sample[] {
  const pieceCount = Math.max(2, Math.round(getPolylineLength(median) / SAMPLE_SPACING));
  const points = resamplePolyline(median, pieceCount + 1);
  return points.slice(1).map((to, index) => {
    const from = points[index];
    const [x, y] = [to[0] - from[0], to[1] - from[1]];
    return createSample([from[0] + x / 2, from[1] + y / 2], x * x, x * y, y * y);
  });
}

/** Thins out the pixels of a skeleton, and orients each remaining one by its neighbours. */
export function sampleSkeleton(points: readonly Point[]): Sample[] {
  const tree = new KDBush(points.length);
  for (const [x, y] of points) tree.add(x, y);
  tree.finish();

  const isCovered = new Uint8Array(points.length);
  const samples: Sample[] = [];
  points.forEach((point, pointIndex) => {
    if (isCovered[pointIndex]) return;
    let [sumXX, sumXY, sumYY] = [0, 0, 0];
    for (const index of tree.within(point[0], point[1], TANGENT_RADIUS)) {
      const [x, y] = [points[index][0] - point[0], points[index][1] - point[1]];
      sumXX += x * x;
      sumXY += x * y;
      sumYY += y * y;
      if (getDistance(point, points[index]) < SKELETON_SPACING) isCovered[index] = 1;
    }
    samples.push(createSample(point, sumXX, sumXY, sumYY));
  });
  return samples;
}
