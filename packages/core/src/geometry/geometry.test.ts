import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  findCrossing,
  getBoundingBox,
  getCentroid,
  getCompassDirection,
  getDirection,
  getDistanceToPolyline,
  getPolylineLength,
  resamplePolyline,
  simplifyPolyline,
  trimPolylineStart,
  type Point,
} from '.';
import { parsePoints } from '../checking/testing/checkInputs';

const ELBOW = parsePoints('0,0 30,0 30,10');

describe('polylines', () => {
  it('sums the edge lengths', () => {
    expect(getPolylineLength(ELBOW)).toBe(40);
  });

  it('bounds the points', () => {
    expect(getBoundingBox(ELBOW)).toEqual({ left: 0, top: 0, right: 30, bottom: 10 });
  });

  it('finds a centroid that point density does not move', () => {
    expect(getCentroid([parsePoints('0,0 1,0 2,0 3,0 100,0')])).toEqual([50, 0]);
  });

  it('resamples at equal steps across repeated points', () => {
    expect(resamplePolyline(parsePoints('0,0 0,0 30,0 30,0 30,10'), 5)).toEqual(
      parsePoints('0,0 10,0 20,0 30,0 30,10'),
    );
  });

  it('resamples one point as copies of it', () => {
    expect(resamplePolyline([[4, 5]], 3)).toEqual(parsePoints('4,5 4,5 4,5'));
  });

  it('trims the start by arc length', () => {
    expect(trimPolylineStart(ELBOW, 35)).toEqual(parsePoints('30,5 30,10'));
  });

  it('measures the distance to the nearest edge', () => {
    expect(getDistanceToPolyline([10, 4], ELBOW)).toBe(4);
  });

  it.each([
    ['10,-5 10,5', [10, 0]],
    ['10,2 10,5', null],
  ])('finds where %s crosses a polyline', (line, crossing) => {
    expect(findCrossing(parsePoints(line), ELBOW)).toEqual(crossing);
  });
});

describe('simplifyPolyline', () => {
  it('keeps the corners with their times', () => {
    const points = [
      [0, 0, 0],
      [10, 1, 5],
      [20, 0, 9],
      [20, 20, 14],
    ] as const;

    expect(simplifyPolyline(points, 2)).toEqual([points[0], points[2], points[3]]);
  });

  it('keeps the tip of a line that doubles back on itself', () => {
    const points = parsePoints('0,0 100,0 40,0');

    expect(simplifyPolyline(points, 2)).toEqual(points);
  });

  it('stays within the tolerance of every point', () => {
    const coordinate = fc.integer({ min: 0, max: 200 });
    const polyline = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2, maxLength: 50 });
    const property = fc.property(polyline, (points: Point[]) => {
      const vertices = simplifyPolyline(points, 20);
      for (const point of points) expect(getDistanceToPolyline(point, vertices)).toBeLessThanOrEqual(20);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('directions', () => {
  it.each([
    [5, -1, 'right', 'right'],
    [-5, 4, 'left', 'downLeft'],
    [4, -5, 'up', 'upRight'],
    [-1, 5, 'down', 'down'],
    [-5, -1, 'left', 'left'],
  ])('names (%i, %i) %s of four and %s of eight, with y down', (x, y, direction, compassDirection) => {
    expect([getDirection(x, y), getCompassDirection(x, y)]).toEqual([direction, compassDirection]);
  });
});
