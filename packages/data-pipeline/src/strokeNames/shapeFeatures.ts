import { getPolylineLength, type Point, resamplePolyline, type Stroke } from '@inkgrid/core';
import { Path2D } from '@napi-rs/canvas';

import { isInsideOutline } from '../verification/outlineHitTest';

const SEGMENT_COUNT = 12;
/** The direction of the last few units of the median shows a hook that is short beside its stroke. */
const TAIL_LENGTH = 40;
/** Segments at whose start the thickness is measured: 捺 and 提 taper, where 点 and 横 do not. */
const THICKNESS_SEGMENT_INDICES = [2, 6, 9, 11];
const THICKNESS_STEP = 4;
const MAX_HALF_THICKNESS = 60;
const LENGTH_WEIGHT = 0.8;

function getUnitVector([fromX, fromY]: Point, [toX, toY]: Point): Point {
  const length = Math.hypot(toX - fromX, toY - fromY) || 1;
  return [(toX - fromX) / length, (toY - fromY) / length];
}

function measureThickness(outline: Path2D, [x, y]: Point, [directionX, directionY]: Point): number {
  const measureSide = (sign: number): number => {
    let offset = THICKNESS_STEP;
    while (
      offset < MAX_HALF_THICKNESS &&
      isInsideOutline(outline, [x - sign * directionY * offset, y + sign * directionX * offset])
    ) {
      offset += THICKNESS_STEP;
    }
    return offset;
  };
  return measureSide(1) + measureSide(-1);
}

/** A vector that does not depend on position: directions along the median, its length and its taper. */
export function getShapeFeatures({ median, outlinePath }: Omit<Stroke, 'kind'>): Float32Array {
  const length = getPolylineLength(median);
  const samples = resamplePolyline(median, SEGMENT_COUNT + 1);
  const directions = samples.slice(1).map((point, index) => getUnitVector(samples[index], point));
  const [tailStart, tailEnd] = resamplePolyline(median, Math.ceil(length / TAIL_LENGTH) + 1).slice(-2);

  const outline = new Path2D(outlinePath);
  const thicknesses = THICKNESS_SEGMENT_INDICES.map((index) =>
    measureThickness(outline, samples[index], directions[index]),
  );
  const maxThickness = Math.max(...thicknesses);
  return Float32Array.of(
    LENGTH_WEIGHT * Math.log(length),
    ...getUnitVector(tailStart, tailEnd),
    ...thicknesses.map((thickness) => (2 * thickness) / maxThickness),
    // The first segment is the brush entry, whose direction says nothing about the name.
    ...directions.slice(1).flat(),
  );
}
