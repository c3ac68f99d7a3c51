import { describe, expect, it } from 'vitest';

import { getStrokesBox } from './boxes';
import { composeGlyph } from './composeGlyph';
import { parseSketch, readSketches, realizeSketches } from './sketches';
import { createGuide, createIndex, getTarget, placeGlyph, sourceGlyphs } from './testing/fixtures';

const SKETCH = parseSketch(['寸', '横 12,38 90,33', '竖钩 60,10 62,60 60,92 45,84', '点 30,53 40,64']);

describe('realizeSketches', () => {
  it('draws each stroke with a source stroke of its name', () => {
    const strokes = realizeSketches([SKETCH], [...'打主'].flatMap(placeGlyph)).get('寸');

    expect(strokes.map(({ source }) => source.kind)).toEqual(['横', '竖钩', '点']);
  });

  it('places a stroke where the sketch has it', () => {
    const [horizontal] = realizeSketches([SKETCH], [...'打主'].flatMap(placeGlyph)).get('寸');

    const { left, right } = getStrokesBox([horizontal]);
    expect(Math.abs(left - 120) + Math.abs(right - 900)).toBeLessThan(20);
  });

  it('names a stroke kind that no source glyph has', () => {
    expect(() => realizeSketches([SKETCH], placeGlyph('主'))).toThrow(
      'no source stroke is named 竖钩, which 寸 needs',
    );
  });

  it('recovers a character that contains the sketched component', () => {
    const result = composeGlyph(createIndex('柱杆打', [SKETCH]), getTarget('村'), [createGuide('村')]);

    expect(result.defect).toBeNull();
  });
});

describe('parseSketch', () => {
  it('rejects an unknown stroke name', () => {
    expect(() => parseSketch(['寸', '圈 1,1 2,2'])).toThrow(
      'the sketch of 寸 has the unknown stroke name 圈',
    );
  });
});

describe('readSketches', () => {
  it('sketches only components that have no source glyph', () => {
    expect(readSketches().filter(({ component }) => sourceGlyphs.has(component))).toEqual([]);
  });
});
