import { describe, expect, it } from 'vitest';

import { transformStrokes } from './boxes';
import { countCollisions, countContacts } from './overlap';
import { getPartPosition, WHOLE_CHARACTER } from './position';
import { separateComponents } from './spacing';
import { createGuide, getTarget, placeGlyph } from './testing/fixtures';
import { findDefect, measureComposition } from './validation';

const { sequence } = getTarget('林');

/** The two halves of 林, with the right one moved by `translateX` and `translateY`. */
function createHalves(translateX = 0, translateY = 0, operator = '⿰') {
  const strokes = placeGlyph('林');
  const halves = [
    strokes.slice(0, 4),
    transformStrokes(strokes.slice(4), { scaleX: 1, scaleY: 1, translateX, translateY }),
  ];
  return halves.map((half, index) => ({
    part: {
      component: '木',
      sequence: '1234',
      strokeIndices: [0, 1, 2, 3].map((offset) => 4 * index + offset),
    },
    position: getPartPosition(WHOLE_CHARACTER, operator, index, 2),
    strokes: half,
    selectionCost: 0,
  }));
}

describe('findDefect', () => {
  it('accepts a font glyph with its own guide', () => {
    expect(findDefect(measureComposition(createHalves(), createGuide('林')), sequence)).toBeNull();
  });

  it('rejects a glyph that is far from its guide', () => {
    expect(findDefect(measureComposition(createHalves(), createGuide('回')), sequence)).toBe('poorFit');
  });

  it('rejects strokes that run along each other', () => {
    const [left, right] = createHalves();
    const components = [left, { ...right, strokes: left.strokes }];

    expect(findDefect(measureComposition(components, null), sequence)).toBe('mergedStrokes');
  });

  it('rejects components that cross each other', () => {
    expect(findDefect(measureComposition(createHalves(-260, -90), null), sequence)).toBe(
      'collidingComponents',
    );
  });

  it('rejects overlaid parts that no guide confirms', () => {
    expect(findDefect(measureComposition(createHalves(0, 0, '⿻'), null), sequence)).toBe('poorFit');
  });

  it('rejects a stroke whose class differs from the standard', () => {
    expect(findDefect(measureComposition(createHalves(), null), '12341235')).toBe('strokeClass');
  });

  it('accepts a glyph that had to be shrunk into the box', () => {
    expect(findDefect(measureComposition(createHalves(120), null), sequence)).toBeNull();
  });
});

describe('countCollisions', () => {
  it('lets the parts of an overlay cross', () => {
    expect(countCollisions(createHalves(-260, -90, '⿻'))).toBe(0);
  });
});

describe('separateComponents', () => {
  it('reduces the contact between the parts of a row', () => {
    const touchingHalves = createHalves(-70);

    expect(countContacts(separateComponents(touchingHalves))).toBeLessThan(countContacts(touchingHalves));
  });
});
