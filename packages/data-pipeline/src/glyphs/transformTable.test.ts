import { getCentroid, getDistance } from '@inkgrid/core';
import { describe, expect, it } from 'vitest';

import { placeSourceGlyph } from './placedStroke';
import { transformPoint } from './transform';
import { formatPlacedStrokes, parsePlacedStrokes, roundPlacedStroke } from './transformTable';

const STROKES = [
  {
    kind: '横',
    outlinePath: '',
    median: [
      [700, 900],
      [900, 900],
    ],
    packageIndex: 1,
  },
  {
    kind: '竖',
    outlinePath: '',
    median: [
      [500, 100],
      [500, 900],
    ],
    packageIndex: 0,
  },
];
const SOURCE_GLYPHS = new Map([['𠮷', STROKES]]);
const TEXT = '𠮷1,57,110,-12,5 0,100,100,0,0';

describe('parsePlacedStrokes', () => {
  it('finds a source stroke by its packageIndex, whatever its order', () => {
    expect(parsePlacedStrokes(TEXT, SOURCE_GLYPHS).map(({ source }) => source.kind)).toEqual(['横', '竖']);
  });

  it('reads the scales as percentages', () => {
    const [{ transform }] = parsePlacedStrokes(TEXT, SOURCE_GLYPHS);

    expect(transform).toEqual({ scaleX: 0.57, scaleY: 1.1, translateX: -12, translateY: 5 });
  });

  it('names a source stroke that no longer exists', () => {
    expect(() => parsePlacedStrokes('木0,100,100,0,0', SOURCE_GLYPHS)).toThrow(
      'sourceCharacter 木 has no stroke with packageIndex 0',
    );
  });
});

describe('formatPlacedStrokes', () => {
  it('is the inverse of parsePlacedStrokes', () => {
    expect(formatPlacedStrokes(parsePlacedStrokes(TEXT, SOURCE_GLYPHS))).toBe(TEXT);
  });
});

describe('roundPlacedStroke', () => {
  it('moves a stroke far from the origin by less than one unit', () => {
    const transform = { scaleX: 0.5049, scaleY: 0.9951, translateX: 3.3, translateY: -7.7 };
    const centroid = getCentroid([STROKES[0].median]);

    const rounded = roundPlacedStroke({ ...placeSourceGlyph('𠮷', STROKES)[0], transform });

    expect(rounded.transform).toMatchObject({ scaleX: 0.5, scaleY: 1 });
    expect(
      getDistance(transformPoint(centroid, transform), transformPoint(centroid, rounded.transform)),
    ).toBeLessThan(1);
  });
});
