import { getDistance, getPolylineLength, simplifyPolyline, type Point, type Stroke } from '@inkgrid/core';

const ENTRY_LENGTH = 75;
const EXIT_LENGTH = 45;
const ADDED_HOOK_LENGTH = 70;
const LEFT_HOOK_KINDS = ['竖钩', '横折钩', '弯钩', '竖折折钩', '横撇弯钩', '横折折折钩'];
const UP_HOOK_KINDS = ['竖弯钩', '横折弯钩', '横斜钩', '斜钩', '卧钩'];

function getLastEdge(points: Point[]) {
  const [from, to] = points.slice(-2);
  return { x: to[0] - from[0], y: to[1] - from[1], length: getDistance(from, to) };
}

function removeBrushwork({ kind, median }: Stroke) {
  const points = simplifyPolyline(median, 15);
  if (getPolylineLength(points) < 2 * ENTRY_LENGTH) return points;
  const slantsDown = points[1][1] - points[0][1] > 0.4 * Math.abs(points[1][0] - points[0][0]);
  if (slantsDown && getDistance(points[0], points[1]) < ENTRY_LENGTH) points.shift();
  if (points.length > 2 && kind.length === 1 && getLastEdge(points).length < EXIT_LENGTH) points.pop();
  return points;
}

/** The stroke as a teacher writes it: no brush entry or flourish, and a hook exactly where its name has one. */
export function drawTaughtStroke(stroke: Stroke): Point[] {
  const points = removeBrushwork(stroke);
  const { x, y } = getLastEdge(points);
  const [endX, endY] = points[points.length - 1];
  const runsBack = x < 0 && y < -0.3 * x;
  const runsUp = y < -Math.abs(x) / 2;
  if (LEFT_HOOK_KINDS.includes(stroke.kind) && !runsBack) {
    return [...points, [endX - ADDED_HOOK_LENGTH, endY - ADDED_HOOK_LENGTH / 2]];
  }
  if (UP_HOOK_KINDS.includes(stroke.kind) && !runsUp) return [...points, [endX, endY - ADDED_HOOK_LENGTH]];
  const hasFlourish = ['横折', '竖'].includes(stroke.kind) && runsBack && points.length > 2;
  return hasFlourish ? points.slice(0, -1) : points;
}
