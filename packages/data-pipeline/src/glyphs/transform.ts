import type { Point } from '@inkgrid/core';

/** Scales each axis about the origin, then translates. */
export interface Transform {
  scaleX: number;
  scaleY: number;
  translateX: number;
  translateY: number;
}

export const IDENTITY_TRANSFORM: Transform = { scaleX: 1, scaleY: 1, translateX: 0, translateY: 0 };

export function transformPoint([x, y]: Point, transform: Transform): Point {
  return [x * transform.scaleX + transform.translateX, y * transform.scaleY + transform.translateY];
}

/** The transform that applies `first`, then `second`. */
export function chainTransforms(first: Transform, second: Transform): Transform {
  const [translateX, translateY] = transformPoint([first.translateX, first.translateY], second);
  return {
    scaleX: first.scaleX * second.scaleX,
    scaleY: first.scaleY * second.scaleY,
    translateX,
    translateY,
  };
}

/** The transform with the given scales that moves `from` to `to`. */
export function createTransform(scaleX: number, scaleY: number, from: Point, to: Point): Transform {
  return { scaleX, scaleY, translateX: to[0] - from[0] * scaleX, translateY: to[1] - from[1] * scaleY };
}
