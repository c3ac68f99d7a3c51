import { type BoundingBox, getBoundingBox, type Point } from '@inkgrid/core';

import type { PlacedStroke } from '../glyphs/placedStroke';
import { chainTransforms, createTransform, type Transform, transformPoint } from '../glyphs/transform';

/** About one stroke width. It gives a straight stroke an area, so that ratios of sizes stay finite. */
const SIZE_PADDING = 40;

export function getPlacedMedian({ source, transform }: PlacedStroke): Point[] {
  return source.median.map((point) => transformPoint(point, transform));
}

export function getStrokesBox(strokes: readonly PlacedStroke[]): BoundingBox {
  return getBoundingBox(strokes.flatMap(getPlacedMedian));
}

export function getCenter(box: BoundingBox): Point {
  return [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
}

/** The transform that takes the size and centre of `from` to those of `to`. */
export function createBoxTransform(from: BoundingBox, to: BoundingBox): Transform {
  return createTransform(
    (to.right - to.left + SIZE_PADDING) / (from.right - from.left + SIZE_PADDING),
    (to.bottom - to.top + SIZE_PADDING) / (from.bottom - from.top + SIZE_PADDING),
    getCenter(from),
    getCenter(to),
  );
}

/** |log width ratio| + |log height ratio|. */
export function calculateResizeCost(from: BoundingBox, to: BoundingBox): number {
  const { scaleX, scaleY } = createBoxTransform(from, to);
  return Math.abs(Math.log(scaleX)) + Math.abs(Math.log(scaleY));
}

export function transformBox(box: BoundingBox, transform: Transform): BoundingBox {
  const [left, top] = transformPoint([box.left, box.top], transform);
  const [right, bottom] = transformPoint([box.right, box.bottom], transform);
  return { left, top, right, bottom };
}

export function averageBoxes(boxes: readonly BoundingBox[]): BoundingBox {
  const averageSide = (side: keyof BoundingBox): number =>
    boxes.reduce((sum, box) => sum + box[side], 0) / boxes.length;
  return {
    left: averageSide('left'),
    top: averageSide('top'),
    right: averageSide('right'),
    bottom: averageSide('bottom'),
  };
}

export function transformStrokes(strokes: readonly PlacedStroke[], transform: Transform): PlacedStroke[] {
  return strokes.map((stroke) => ({ ...stroke, transform: chainTransforms(stroke.transform, transform) }));
}
