import { describe, expect, it } from 'vitest';

import { Decomposer, parseIdsTable } from '../decomposition';
import { readPackageGlyph } from '../sourceGlyphs/packageGlyphs';
import { nameStrokes } from './nameStrokes';

const SEQUENCES = new Map(
  Object.entries({
    心: '4544',
    戈: '1534',
    亻: '32',
    伐: '321534',
    氵: '441',
    沁: '4414544',
    十: '12',
    七: '15',
    口: '251',
  }),
);
const decomposer = new Decomposer(parseIdsTable('伐\t⿰亻戈\n沁\t⿰氵心\n'), SEQUENCES);

/** Names the first of `characters`, with the others as further examples. */
function nameFirstGlyph(characters, componentNames) {
  const glyphs = [...characters].map((character) => ({
    tree: decomposer.partitionCharacter(character),
    strokes: readPackageGlyph(character),
  }));
  return nameStrokes(glyphs, new Map(Object.entries(componentNames)))[0].join(' ');
}

describe('nameStrokes', () => {
  it('takes the name of cnchar where other strokes of the class have it', () => {
    expect(nameFirstGlyph('十口', {})).toBe('横 竖');
  });

  it('applies the name of a component in every character that contains it', () => {
    expect(nameFirstGlyph('沁氵', { 心2: '卧钩' })).toBe('点 点 提 点 卧钩 点 点');
  });

  it('prefers the name of the outer component', () => {
    expect(nameFirstGlyph('沁氵', { 心2: '卧钩', 沁5: '斜钩' })).toContain('斜钩');
  });

  it('ignores a component name of another class', () => {
    expect(nameFirstGlyph('十口', { 十2: '撇' })).toBe('横 竖');
  });

  it('separates a pair that cnchar merges by the nearest shape', () => {
    const componentNames = { 沁5: '卧钩', 伐4: '斜钩' };

    expect(nameFirstGlyph('心沁伐', componentNames)).toContain('卧钩');
    expect(nameFirstGlyph('戈沁伐', componentNames)).toContain('斜钩');
  });

  it('replaces a name of cnchar that no neighbouring shape has', () => {
    expect(nameFirstGlyph('七戈伐', { 戈2: '斜钩' })).toBe('横 斜钩');
  });
});
