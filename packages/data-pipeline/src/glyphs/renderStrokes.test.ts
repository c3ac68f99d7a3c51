import { Path2D } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';

import { renderStrokes } from './renderStrokes';
import { IDENTITY_TRANSFORM } from './transform';

const VERTICAL_BAR = {
  kind: '竖',
  outlinePath: 'M470 200L530 200L530 800L470 800Z',
  median: [
    [500, 200],
    [500, 800],
  ],
  packageIndex: 0,
};

function placeBar(transform) {
  return { sourceCharacter: '丨', sourceStrokeCount: 1, source: VERTICAL_BAR, transform };
}

function measureWidth({ outlinePath }) {
  const [left, , right] = new Path2D(outlinePath).computeTightBounds();
  return right - left;
}

describe('renderStrokes', () => {
  it('leaves a stroke unchanged under the identity transform', () => {
    const { kind, outlinePath, median } = VERTICAL_BAR;

    expect(renderStrokes([placeBar(IDENTITY_TRANSFORM)])).toEqual([{ kind, outlinePath, median }]);
  });

  it('scales and translates the median to integers', () => {
    const [{ median }] = renderStrokes([
      placeBar({ scaleX: 0.333, scaleY: 0.5, translateX: 10.2, translateY: 20 }),
    ]);

    expect(median).toEqual([
      [177, 120],
      [177, 420],
    ]);
  });

  it('keeps most of the weight of a stroke that is squeezed to half', () => {
    const [stroke] = renderStrokes([placeBar({ ...IDENTITY_TRANSFORM, scaleX: 0.5 })]);

    expect(measureWidth(stroke)).toBeGreaterThan(0.9 * 60);
  });

  it('thins a stroke in a glyph with more strokes than its source', () => {
    const [stroke] = renderStrokes(Array(8).fill(placeBar(IDENTITY_TRANSFORM)));

    expect(measureWidth(stroke)).toBeLessThan(0.7 * 60);
  });
});
