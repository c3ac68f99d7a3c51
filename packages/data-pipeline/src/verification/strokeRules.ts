import {
  BOX_SIZE,
  getPolylineLength,
  type Point,
  resamplePolyline,
  type Stroke,
  STROKE_KINDS,
  type StrokeClass,
} from '@inkgrid/core';
import { Path2D } from '@napi-rs/canvas';

import { isInsideOutline, isNearOutline } from './outlineHitTest';

/** A median may leave its outline by about 1% of the box, which is 3 px on a 240 px grid. */
const MEDIAN_TOLERANCE = 12;
const MEDIAN_SAMPLE_SPACING = 24;

/**
 * The allowed direction from the start of a median to its end, in degrees clockwise from +x.
 * Every range is narrower than 180°, so no median passes in both directions.
 */
const CHORD_ANGLE_RANGES: Record<StrokeClass, readonly [min: number, max: number]> = {
  1: [-88, 15],
  2: [40, 140],
  3: [80, 190],
  4: [-10, 135],
  5: [-30, 145],
};

export function isMedianInsideOutline({ median, outlinePath }: Stroke): boolean {
  const outline = new Path2D(outlinePath);
  const sampleCount = Math.ceil(getPolylineLength(median) / MEDIAN_SAMPLE_SPACING) + 2;
  return resamplePolyline(median, sampleCount).every(
    (point) => isInsideOutline(outline, point) || isNearOutline(outline, point, MEDIAN_TOLERANCE),
  );
}

/** In degrees, from -90 (up) through 0 (right) and 90 (down) to 270. */
function getChordAngle(median: readonly Point[]): number {
  const [[startX, startY], [endX, endY]] = [median[0], median[median.length - 1]];
  const angle = (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
  return angle < -90 ? angle + 360 : angle;
}

export function isMedianAlongClass({ median, kind }: Stroke): boolean {
  const [minAngle, maxAngle] = CHORD_ANGLE_RANGES[STROKE_KINDS[kind].strokeClass];
  const angle = getChordAngle(median);
  return getPolylineLength(median) > 0 && angle >= minAngle && angle <= maxAngle;
}

export function isInsideBox({ median, outlinePath }: Stroke): boolean {
  return [...new Path2D(outlinePath).computeTightBounds(), ...median.flat()].every(
    (coordinate) => coordinate >= 0 && coordinate <= BOX_SIZE,
  );
}
