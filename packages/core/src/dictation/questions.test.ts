import { describe, expect, it } from 'vitest';
import { createWordQuestions, listWordItems } from './questions';

const MOTHER = { text: '妈妈', pinyin: ['mā', 'ma'] };
const WHERE = { text: '哪儿', pinyin: ['nǎ', 'r'] };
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
  it('gives each character its word and its reading there, with ér for an erhua', () => {
    expect(listWordItems(WHERE)).toEqual([
      { code: '哪', reading: 'nǎ', word: WHERE },
      { code: '儿', reading: 'ér', word: WHERE },
    ]);
  });
});
