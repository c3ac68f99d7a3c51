import { BOX_SIZE, type Point, type TimedPoint } from '@inkgrid/core';

export const INK_PROPS = {
  strokeWidth: BOX_SIZE / 32,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
} as const;

export function createPolylinePath(points: readonly (Point | TimedPoint)[]): string {
  'worklet';
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${point[0]} ${point[1]}`).join('');
}

/** The longest distance over which a corner is rounded; longer segments stay straight. */
const MAX_CORNER_RADIUS = 40;

function formatPointTowards(from: Point | TimedPoint, to: Point | TimedPoint): string {
  'worklet';
  const x = to[0] - from[0];
  const y = to[1] - from[1];
  const fraction = Math.min(0.5, MAX_CORNER_RADIUS / Math.hypot(x, y));
  return `${Math.round(from[0] + x * fraction)} ${Math.round(from[1] + y * fraction)}`;
}

/** The path commands that round the corner at `vertex`. */
export function createCornerPath(
  previous: Point | TimedPoint,
  vertex: Point | TimedPoint,
  next: Point | TimedPoint,
): string {
  'worklet';
  const entry = formatPointTowards(vertex, previous);
  return `L${entry}Q${vertex[0]} ${vertex[1]} ${formatPointTowards(vertex, next)}`;
}

/** A path from the first of `points` to the last, with every corner rounded. */
export function createSmoothPath(points: readonly (Point | TimedPoint)[]): string {
  if (points.length === 0) return '';
  const corners = points
    .slice(1, -1)
    .map((vertex, index) => createCornerPath(points[index], vertex, points[index + 2]));
  const last = points[points.length - 1];
  return `M${points[0][0]} ${points[0][1]}${corners.join('')}L${last[0]} ${last[1]}`;
}
