import {
  getDistance,
  getPolylineLength,
  interpolatePoint,
  resamplePolyline,
  trimPolylineStart,
  type Point,
} from '@inkgrid/core';

/** Returns a uniform number from `min` to `max`. */
export type UniformSampler = (min: number, max: number) => number;

/** Takes points `SPACING` apart. Lengths are in units of the 1024 box: 30 is about 1.5 mm on a phone. */
type Distortion = (points: readonly Point[], sampleUniform: UniformSampler) => readonly Point[];

const SPACING = 6;
const FRAME_MS = 1000 / 60;
/** A shorter stroke has proportionally smaller errors at its ends. */
const FULL_ERROR_LENGTH = 300;

function resampleFinely(points: readonly Point[]) {
  return resamplePolyline(points, Math.max(4, Math.round(getPolylineLength(points) / SPACING)));
}

function getErrorScale(points: readonly Point[]) {
  return Math.min(1, getPolylineLength(points) / FULL_ERROR_LENGTH);
}

function movePoint([x, y]: Point, distance: number, radians: number): Point {
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

/** A negative `length` trims the start. */
function extendStart(points: readonly Point[], length: number) {
  if (length < 0) return trimPolylineStart(points, -length);
  const [innerPoint] = trimPolylineStart(points, 40);
  return [interpolatePoint(points[0], innerPoint, -length / getDistance(points[0], innerPoint)), ...points];
}

function prependSlip(points: readonly Point[], length: number, sampleUniform: UniformSampler) {
  return [movePoint(points[0], length * getErrorScale(points), sampleUniform(0, 2 * Math.PI)), ...points];
}

/** The errors of a finger that aims at the model, at sizes that leave the stroke plainly right. */
export const DISTORTIONS: Record<string, Distortion> = {
  'an overshoot or a gap at each end': (points, sampleUniform) => {
    const extendEnd = (stroke: readonly Point[]) =>
      extendStart(stroke, sampleUniform(-35, 50) * getErrorScale(points)).toReversed();
    return extendEnd(extendEnd(points));
  },
  'an offset': (points, sampleUniform) => {
    const [distance, radians] = [sampleUniform(0, 40), sampleUniform(0, 2 * Math.PI)];
    return points.map((point) => movePoint(point, distance, radians));
  },
  'rounded corners': (points, sampleUniform) => {
    const maxRadius = Math.round(sampleUniform(3, 7));
    return points.map((_, index) => {
      const radius = Math.min(maxRadius, index, points.length - 1 - index);
      return interpolatePoint(points[index - radius], points[index + radius], 0.5);
    });
  },
  'a wobble': (points, sampleUniform) => {
    const amplitude = sampleUniform(6, 16);
    const [waveX, waveY] = [0, 1].map(() => {
      const [wavelength, phase] = [sampleUniform(150, 400), sampleUniform(0, 2 * Math.PI)];
      return (index: number) => amplitude * Math.sin((2 * Math.PI * index * SPACING) / wavelength + phase);
    });
    return points.map(([x, y], index) => [x + waveX(index), y + waveY(index)]);
  },
  'a landing slip': (points, sampleUniform) => prependSlip(points, sampleUniform(0, 35), sampleUniform),
  'a lift-off flick': (points, sampleUniform) =>
    prependSlip(points.toReversed(), sampleUniform(0, 50), sampleUniform).toReversed(),
  'the 60 Hz samples of a fast stroke': (points, sampleUniform) => {
    const length = getPolylineLength(points);
    const frameCount = Math.round((60 + length * sampleUniform(0.2, 0.5)) / FRAME_MS);
    return Array.from({ length: frameCount + 1 }, (_, frame) => {
      const progress = (1 - Math.cos((Math.PI * frame) / frameCount)) / 2;
      return trimPolylineStart(points, length * progress)[0];
    });
  },
};

export function distortStroke(
  stroke: readonly Point[],
  distortions: readonly Distortion[],
  sampleUniform: UniformSampler,
) {
  return distortions.reduce((points, distort) => distort(resampleFinely(points), sampleUniform), stroke);
}
