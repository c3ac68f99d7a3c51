import { describe, expect, it } from 'vitest';

import { getStrokesBox } from './boxes';
import { composeGlyph } from './composeGlyph';
import { composeGlyphs } from './composeGlyphs';
import { WHOLE_CHARACTER } from './position';
import { createGuide, createIndex, getTarget, measureStrokeErrors, placeGlyph } from './testing/fixtures';

function getWorstError({ composition }, character) {
  return Math.max(...measureStrokeErrors(composition.strokes, character));
}

describe('composeGlyph', () => {
  it('rebuilds a withheld 村 to within a stroke width of the font glyph', () => {
    const result = composeGlyph(createIndex('柱杆付肘'), getTarget('村'), [createGuide('村')]);

    expect(getWorstError(result, '村')).toBeLessThan(35);
  });

  it('writes the contents of 迂 before 辶, as the standard sequence does', () => {
    const { composition } = composeGlyph(createIndex('过近于'), getTarget('迂'), [createGuide('迂')]);

    expect(composition.strokes.map(({ source }) => source.kind)).toEqual([
      '横',
      '横',
      '竖钩',
      '点',
      '横折折撇',
      '捺',
    ]);
  });

  it('takes a left 木 from a left position, where it ends in 点', () => {
    const { composition } = composeGlyph(createIndex('木李杆往住'), getTarget('柱'), []);

    expect(composition.strokes[3]).toMatchObject({ sourceCharacter: '杆', source: { kind: '点' } });
  });

  it('lays out a character without a guide from the nearest templates', () => {
    const result = composeGlyph(createIndex('柱杆付肘'), getTarget('村'), []);

    expect(getWorstError(result, '村')).toBeLessThan(70);
  });

  it('skips a guide that shows another form', () => {
    const guides = [createGuide('回'), createGuide('村', false)];

    const { composition } = composeGlyph(createIndex('柱杆付肘'), getTarget('村'), guides);

    expect(composition.guide).toBe(guides[1]);
  });

  it('reports a component that no glyph contains', () => {
    expect(composeGlyph(createIndex('柱杆'), getTarget('村'), [createGuide('村')])).toEqual({
      defect: 'missingComponent',
    });
  });
});

describe('composeGlyphs', () => {
  it.each([
    ['adds a glyph that fits its guide to the index', [createGuide('付')], 1],
    ['keeps a glyph that had no guide out of the index', [], 0],
  ])('%s', (_, guides, expectedInstanceCount) => {
    const index = createIndex('住往村肘');
    const box = getStrokesBox(placeGlyph('付'));

    const results = composeGlyphs(index, [getTarget('付')], () => guides);

    expect(results.get('付').defect).toBeNull();
    expect(index.selectInstances(getTarget('付'), box, WHOLE_CHARACTER, 5)).toHaveLength(
      expectedInstanceCount,
    );
  });
});
