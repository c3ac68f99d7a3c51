import { describe, expect, it } from 'vitest';

import { findGlyphFaults } from './findGlyphFaults';
import { createStrokes } from './testing/strokeFixtures';

const strokes = createStrokes('木', '横 竖 撇 捺');
const SEQUENCE = '1234';

function findFaultsAfterChange(index, change) {
  return findGlyphFaults(strokes.with(index, { ...strokes[index], ...change }), SEQUENCE);
}

describe('findGlyphFaults', () => {
  it('finds no fault in a correct glyph', () => {
    expect(findGlyphFaults(strokes, SEQUENCE)).toEqual([]);
  });

  it('reports a stroke count that differs from the sequence', () => {
    expect(findGlyphFaults(strokes.slice(1), SEQUENCE)).toEqual([{ rule: 'strokeCount', strokeIndex: null }]);
  });

  it('reports both strokes of a swap between classes', () => {
    expect(findGlyphFaults([strokes[1], strokes[0], ...strokes.slice(2)], SEQUENCE)).toEqual([
      { rule: 'strokeClass', strokeIndex: 0 },
      { rule: 'strokeClass', strokeIndex: 1 },
    ]);
  });

  it('reports a median that lies beside its outline', () => {
    const median = strokes[0].median.map(([x, y]) => [x, y + 60]);

    expect(findFaultsAfterChange(0, { median })).toContainEqual({
      rule: 'medianOutsideOutline',
      strokeIndex: 0,
    });
  });

  it('reports a median that leaves its outline between two vertices', () => {
    const [turningStroke] = createStrokes('乙', '横折弯钩');
    const median = [turningStroke.median[0], turningStroke.median.at(-1)];

    expect(findGlyphFaults([{ ...turningStroke, median }], '5')).toContainEqual({
      rule: 'medianOutsideOutline',
      strokeIndex: 0,
    });
  });

  it.each([1, 2, 3, 4, 5])('reports a reversed median of class %i', (strokeClass) => {
    const stroke = [...strokes, ...createStrokes('乙', '横折弯钩')][strokeClass - 1];

    expect(
      findGlyphFaults([{ ...stroke, median: stroke.median.toReversed() }], `${strokeClass}`),
    ).toContainEqual({
      rule: 'medianDirection',
      strokeIndex: 0,
    });
  });

  it('reports an outline that leaves the box', () => {
    const outlinePath = strokes[3].outlinePath.replace(
      /(\d+) (\d+)/g,
      (_, x, y) => `${Number(x) + 100} ${y}`,
    );
    const median = strokes[3].median.map(([x, y]) => [x + 100, y]);

    expect(findFaultsAfterChange(3, { outlinePath, median })).toEqual([
      { rule: 'outsideBox', strokeIndex: 3 },
    ]);
  });

  it('reports a median of zero length, which has no direction', () => {
    const point = strokes[0].median[1];

    expect(findFaultsAfterChange(0, { median: [point, point] })).toEqual([
      { rule: 'medianDirection', strokeIndex: 0 },
    ]);
  });

  it('reports a median that the checker does not accept', () => {
    const median = strokes[3].median.with(1, [NaN, NaN]);

    expect(findFaultsAfterChange(3, { median })).toContainEqual({ rule: 'notCompletable', strokeIndex: 3 });
  });
});
