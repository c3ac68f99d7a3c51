import { describe, expect, it } from 'vitest';
import { annotateWords, removeRepeatedWords } from './annotateWords';
import { parseWordList } from './parseWordList';

const READINGS = {
  长: ['cháng', 'zhǎng'],
  大: ['dà', 'dài'],
  东: ['dōng'],
  西: ['xī'],
  哪: ['nǎ'],
  儿: ['ér'],
  一: ['yī'],
  绿: ['lǜ', 'lù'],
};
const library = {
  annotateText: async (text) => [...text].map((code) => READINGS[code][0]),
  loadCharacter: async (code) => ({ pinyin: READINGS[code] }),
};

describe('annotateWords', () => {
  it.each([
    ['长大', 'cháng dà'],
    ['长大（zhǎng dà）', 'zhǎng dà'],
    ['长大(Zhang3da4)', 'zhǎng dà'],
    ['长大(zhangda)', 'zhǎng dà'],
    ['长(zhǎng)大', 'zhǎng dà'],
    ['长zhǎng大', 'zhǎng dà'],
    ['东西dōng xi', 'dōng xi'],
    ['长大(zhǎng)', 'zhǎng dà'],
    ['东西(dōngxi)', 'dōng xi'],
    ['哪儿(nǎr)', 'nǎ r'],
    ['一大(yí dà)', 'yí dà'],
    ['绿(lv4)', 'lǜ'],
  ])('reads %s as %s', async (message, expectedPinyin) => {
    const [word] = await annotateWords(parseWordList(message).words, library);

    expect(word.pinyin.join(' ')).toBe(expectedPinyin);
  });

  it.each(['长大(grow up)', '长大(zhàng dà)', '长大(zhǎng dà le)'])(
    'ignores the invalid note of %s',
    async (message) => {
      const [word] = await annotateWords(parseWordList(message).words, library);

      expect(word.pinyin).toEqual(['cháng', 'dà']);
    },
  );
});

describe('removeRepeatedWords', () => {
  it('keeps one word for each reading', async () => {
    const words = await annotateWords(parseWordList('长 长(zhǎng) 长').words, library);

    expect(removeRepeatedWords(words).map((word) => word.pinyin[0])).toEqual(['cháng', 'zhǎng']);
  });
});
