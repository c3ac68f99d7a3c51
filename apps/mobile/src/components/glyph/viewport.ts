import { BOX_SIZE, type Point } from '@inkgrid/core';
import type { Viewport } from './GlyphBox';

export const MAX_ZOOM = 8;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

function keepInsideBox({ left, top, side }: Viewport): Viewport {
  return { left: clampValue(left, 0, BOX_SIZE - side), top: clampValue(top, 0, BOX_SIZE - side), side };
}

export function getZoom(viewport: Viewport): number {
  return BOX_SIZE / viewport.side;
}

/** Magnifies by `factor`, holding `focus` (in fractions of the view) still. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  const side = clampValue(viewport.side / factor, BOX_SIZE / MAX_ZOOM, BOX_SIZE);
  const shrinkage = viewport.side - side;
  return keepInsideBox({
    left: viewport.left + shrinkage * focus[0],
    top: viewport.top + shrinkage * focus[1],
    side,
  });
}

/** Drags the content by `offset`, in fractions of the view. */
export function panViewport({ left, top, side }: Viewport, offset: Point): Viewport {
  return keepInsideBox({ left: left - offset[0] * side, top: top - offset[1] * side, side });
}
