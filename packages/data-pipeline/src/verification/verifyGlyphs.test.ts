import { describe, expect, it } from 'vitest';

import { Decomposer, parseIdsTable } from '../decomposition';
import { getClassSequence } from '../glyphs/classSequence';
import { createStrokes } from './testing/strokeFixtures';
import { verifyGlyphs } from './verifyGlyphs';

const NAMES = {
  日: '竖 横折 横 横',
  旦: '竖 横折 横 横 横',
  早: '竖 横折 横 横 横 竖',
  旧: '竖 竖 横折 横 横',
  十: '横 竖',
  一: '横',
  丨: '竖',
};
const glyphs = new Map(
  Object.entries(NAMES).map(([character, names]) => [
    character,
    { origin: 'font', strokes: createStrokes(character, names) },
  ]),
);
const sequences = new Map(
  [...glyphs].map(([character, { strokes }]) => [character, getClassSequence(strokes)]),
);
const standard = {
  sequences,
  decomposer: new Decomposer(parseIdsTable('旦\t⿱日一\n早\t⿱日十\n旧\t⿰丨日\n'), sequences),
  requiredCharacters: new Set('日早'),
  minGlyphCount: glyphs.size,
};

function replaceStrokes(character, strokes) {
  return new Map(glyphs).set(character, { origin: 'font', strokes });
}

describe('verifyGlyphs', () => {
  it('reports nothing for glyphs that meet the standard', () => {
    expect(verifyGlyphs(glyphs, standard)).toEqual([]);
  });

  it('names the character and the stroke number of a fault', () => {
    expect(verifyGlyphs(replaceStrokes('十', createStrokes('十', '横 撇')), standard)).toEqual([
      '十 stroke 2: the class of the name differs from the standard sequence',
    ]);
  });

  it('reports a wrong stroke count without a stroke number', () => {
    expect(verifyGlyphs(replaceStrokes('早', glyphs.get('旦').strokes), standard)).toEqual([
      '早: the stroke count differs from the standard sequence',
    ]);
  });

  it('reports two strokes of one class that other characters order the other way', () => {
    const { strokes } = glyphs.get('旧');

    expect(
      verifyGlyphs(replaceStrokes('旧', strokes.with(3, strokes[4]).with(4, strokes[3])), standard),
    ).toEqual(['旧 strokes 4 and 5: other characters order 日 the other way']);
  });

  it('reports a glyph without a standard sequence', () => {
    expect(verifyGlyphs(replaceStrokes('二', createStrokes('二', '横 横')), standard)).toEqual([
      '二: the character has no standard sequence',
    ]);
  });

  it('reports a required character without a glyph', () => {
    expect(verifyGlyphs(glyphs, { ...standard, requiredCharacters: new Set('日月') })).toEqual([
      '月: the required character has no glyph',
    ]);
  });

  it('reports fewer glyphs than minGlyphCount', () => {
    expect(verifyGlyphs(glyphs, { ...standard, minGlyphCount: 8 })).toEqual(['the glyph count 7 is under 8']);
  });
});
