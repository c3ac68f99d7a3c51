import type { Point, TimedPoint } from './point';

/** The interior point of `points[first..last]` farthest from that range's chord, or -1 within `tolerance`. */
function findFarthestIndex(
  points: readonly (Point | TimedPoint)[],
  first: number,
  last: number,
  tolerance: number,
): number {
  const originX = points[first][0];
  const originY = points[first][1];
  const chordX = points[last][0] - originX;
  const chordY = points[last][1] - originY;
  const squaredChord = chordX * chordX + chordY * chordY || 1;
  let farthestIndex = -1;
  let maxSquaredDistance = tolerance * tolerance;
  for (let index = first + 1; index < last; index++) {
    const x = points[index][0] - originX;
    const y = points[index][1] - originY;
    const projection = (x * chordX + y * chordY) / squaredChord;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const errorX = x - fraction * chordX;
    const errorY = y - fraction * chordY;
    const squaredDistance = errorX * errorX + errorY * errorY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}

/** Douglas-Peucker: the subsequence of `points`, ends included, that stays within `tolerance` of them all. */
export function simplifyPolyline<Vertex extends Point | TimedPoint>(
  points: readonly Vertex[],
  tolerance: number,
): Vertex[] {
  if (points.length <= 2) return [...points];
  const vertices = [points[0]];
  const pendingIndices = [points.length - 1];
  let first = 0;
  while (pendingIndices.length > 0) {
    const last = pendingIndices[pendingIndices.length - 1];
    const farthestIndex = findFarthestIndex(points, first, last, tolerance);
    if (farthestIndex >= 0) {
      pendingIndices.push(farthestIndex);
    } else {
      vertices.push(points[last]);
      pendingIndices.pop();
      first = last;
    }
  }
  return vertices;
}
