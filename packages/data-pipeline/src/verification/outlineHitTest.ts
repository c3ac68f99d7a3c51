import { BOX_SIZE, type Point } from '@inkgrid/core';
import { createCanvas, type Path2D } from '@napi-rs/canvas';

const context = createCanvas(BOX_SIZE, BOX_SIZE).getContext('2d');
context.lineJoin = 'round';

export function isInsideOutline(outline: Path2D, [x, y]: Point): boolean {
  return context.isPointInPath(outline, x, y);
}

/** Whether `point` is within `tolerance` of the edge of `outline`, on either side. */
export function isNearOutline(outline: Path2D, [x, y]: Point, tolerance: number): boolean {
  context.lineWidth = 2 * tolerance;
  return context.isPointInStroke(outline, x, y);
}
