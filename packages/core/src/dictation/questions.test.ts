import { describe, expect, it } from 'vitest';
import { createWordQuestions, listWordItems } from './questions';

const MOTHER = { text: '妈妈', pinyin: ['mā', 'ma'] };
const HEAD = { text: '脑袋', pinyin: ['nǎo', 'dai'] };
const FIRE = { text: '火', pinyin: ['huǒ'] };

describe('createWordQuestions', () => {
  it('asks every character of a word, and a one-character word as an item', () => {
    expect(createWordQuestions([MOTHER, FIRE])).toMatchObject([
      { item: { code: '妈' }, entryIndex: 0, characterIndex: 0 },
      { item: { code: '妈' }, entryIndex: 0, characterIndex: 1 },
      { item: { code: '火' }, entryIndex: 1, characterIndex: null },
    ]);
  });
});

describe('listWordItems', () => {
  it('lists each character once, with its word and its stressed reading', () => {
    expect(listWordItems([MOTHER, HEAD, FIRE])).toEqual([
      { code: '妈', reading: 'mā', word: MOTHER },
      { code: '脑', reading: 'nǎo', word: HEAD },
      { code: '袋', word: HEAD },
      { code: '火', reading: 'huǒ' },
    ]);
  });
});
