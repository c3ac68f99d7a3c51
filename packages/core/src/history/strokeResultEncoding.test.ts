import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceToPolyline } from '../geometry';
import { decodeStrokeMisses, decodeStrokeResults, ENCODED_STROKE_RESULTS, encodeStrokeResults } from '.';

function createResult(points, fields = {}) {
  return { index: 0, tries: 1, ok: true, failReason: 'none', points, ...fields };
}

function roundTripInk(points) {
  return decodeStrokeResults(encodeStrokeResults([createResult(points)]))[0].points;
}

const RESULTS = [
  createResult([
    [100, 200, 0],
    [-40, 1100, 330],
  ]),
  createResult([[512, 512, 0]], { index: 1, tries: 4, ok: false, failReason: 'order' }),
  createResult([], { index: 2, tries: 0, ok: false }),
];

describe('stroke result encoding', () => {
  it('keeps every field, and ink outside the box', () => {
    expect(decodeStrokeResults(encodeStrokeResults(RESULTS))).toEqual(RESULTS);
  });

  it('lists the missed strokes', () => {
    expect(decodeStrokeMisses(encodeStrokeResults(RESULTS))).toEqual([{ strokeIndex: 1, reason: 'order' }]);
  });

  it('matches ENCODED_STROKE_RESULTS', () => {
    expect(encodeStrokeResults(RESULTS)).toMatch(ENCODED_STROKE_RESULTS);
  });

  it('does not match ENCODED_STROKE_RESULTS when truncated', () => {
    expect(encodeStrokeResults(RESULTS).slice(0, -1)).not.toMatch(ENCODED_STROKE_RESULTS);
  });

  it('stays within 4.5 box units of ink with up to 32 points', () => {
    const coordinate = fc.double({ min: -200, max: 1200, noNaN: true });
    const inkArbitrary = fc.array(fc.tuple(coordinate, coordinate, fc.nat(5000)), {
      minLength: 2,
      maxLength: 32,
    });

    fc.assert(
      fc.property(inkArbitrary, (points) => {
        const vertices = roundTripInk(points);
        for (const point of points) {
          expect(getDistanceToPolyline(point, vertices)).toBeLessThan(4.5);
        }
      }),
    );
  });

  it('reduces a straight stroke to its ends', () => {
    const points = Array.from({ length: 101 }, (_, index) => [
      100 + index * 8,
      500 + (index % 2),
      index * 10,
    ]);

    expect(roundTripInk(points)).toEqual([
      [100, 500, 0],
      [900, 500, 1000],
    ]);
  });

  it('bounds a long wandering stroke to 32 points', () => {
    const points = Array.from({ length: 3000 }, (_, index) => [
      index / 3,
      500 + 20 * Math.sin(index / 5),
      index * 8,
    ]);

    expect(roundTripInk(points).length).toBeLessThanOrEqual(32);
  });
});
