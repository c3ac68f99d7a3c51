import { describe, expect, it } from 'vitest';
import { Decomposer, parseIdsTable } from '.';

const IDS_LINES = [
  '村\t⿰木寸',
  '困\t⿴囗木',
  '过\t⿺辶寸',
  '树\t⿲木又寸',
  '衷\t⿴衣中',
  '椢\t⿰木⿴囗玉',
  '飯\t⿰食反',
  '杏\t⿱玉口\t⿱木口',
];
const SEQUENCES = {
  木: '1234',
  寸: '124',
  村: '1234124',
  囗: '251',
  口: '251',
  困: '2512341',
  辶: '454',
  过: '124454',
  又: '54',
  树: '123454124',
  衣: '413534',
  中: '2512',
  衷: '4125123534',
  玉: '11214',
  椢: '123425112141',
  食: '344511534',
  反: '3354',
  飯: '344511543354',
  杏: '1234251',
};
const decomposer = new Decomposer(parseIdsTable(IDS_LINES.join('\n')), new Map(Object.entries(SEQUENCES)));

function getIndicesByComponent(tree) {
  return Object.fromEntries(tree.children.map((child) => [child.component, child.strokeIndices]));
}

describe('partitionCharacter', () => {
  it.each([
    ['left before right', '村', { 木: [0, 1, 2, 3], 寸: [4, 5, 6] }],
    ['contents before 辶', '过', { 辶: [3, 4, 5], 寸: [0, 1, 2] }],
    ['an enclosure that closes last', '困', { 囗: [0, 1, 6], 木: [2, 3, 4, 5] }],
    ['one component inside another', '衷', { 衣: [0, 1, 6, 7, 8, 9], 中: [2, 3, 4, 5] }],
    ['three components in a row', '树', { 木: [0, 1, 2, 3], 又: [4, 5], 寸: [6, 7, 8] }],
    ['a component that loses a stroke', '飯', { 食: [0, 1, 2, 3, 4, 5, 6, 7], 反: [8, 9, 10, 11] }],
    ['the alternative IDS when it fits better', '杏', { 木: [0, 1, 2, 3], 口: [4, 5, 6] }],
  ])('assigns the strokes of %s (%s)', (_, character, expectedIndices) => {
    expect(getIndicesByComponent(decomposer.partitionCharacter(character))).toEqual(expectedIndices);
  });

  it('indexes the parts of a component without a code point by the whole character', () => {
    const [, right] = decomposer.partitionCharacter('椢').children;

    expect(getIndicesByComponent(right)).toEqual({ 囗: [4, 5, 11], 玉: [6, 7, 8, 9, 10] });
  });

  it('gives a character without an IDS no children', () => {
    expect(decomposer.partitionCharacter('木')).toMatchObject({ operator: null, children: [] });
  });

  it('names a character that has no standard sequence', () => {
    expect(() => decomposer.partitionCharacter('林')).toThrow('character 林 has no standard sequence');
  });
});
