import { describe, expect, it } from 'vitest';
import {
  findMessageWords,
  findSheetTextFault,
  listDroppedParts,
  moveReadingOverrides,
  truncateSheetText,
} from '.';

describe('findSheetTextFault', () => {
  it('counts characters, not UTF-16 units or punctuation', () => {
    expect(findSheetTextFault('𠮷，'.repeat(60), 'tracing')).toBeNull();
    expect(findSheetTextFault('𠮷'.repeat(61), 'tracing')).toEqual({
      type: 'tooManyCharacters',
      characterCount: 61,
    });
  });

  it('treats text without a Han character as empty', () => {
    expect(findSheetTextFault(' abc，😀', 'tracing')).toEqual({ type: 'empty' });
  });

  it('names a word that is longer than a row, on a words sheet only', () => {
    const word = '一二三四五六七八九十百千万';

    expect(findSheetTextFault(`看见 ${word}`, 'words')).toEqual({ type: 'wordTooLong', word });
    expect(findSheetTextFault(`看见 ${word}`, 'tracing')).toBeNull();
  });
});

describe('listDroppedParts', () => {
  it('lists each distinct non-Han run once', () => {
    expect(listDroppedParts('火，水，abc 木👍🏽', 'tracing')).toEqual(['，', '，abc', '👍🏽']);
  });

  it('lists neither whitespace, invisible characters nor radical forms of Han characters', () => {
    expect(listDroppedParts('火\u3000水\u200B\n⼈\uFE00〇', 'tracing')).toEqual([]);
  });

  it('does not list the separators of a word list', () => {
    expect(listDroppedParts('看见、那边，头顶;眼睛?', 'words')).toEqual(['?']);
  });
});

describe('truncateSheetText', () => {
  it('keeps the first 60 characters of a tracing sheet', () => {
    expect(truncateSheetText(`${'火'.repeat(59)}，看见`, 'tracing')).toBe(`${'火'.repeat(59)} 看`);
  });

  it('keeps only whole words on a words sheet', () => {
    expect(truncateSheetText(`火 ${'看见 '.repeat(30)}`, 'words')).toBe(`火${' 看见'.repeat(29)}`);
  });
});

describe('moveReadingOverrides', () => {
  it.each([
    ['an insertion before them', '我长行', [null, 'zhǎng', 'háng']],
    ['an insertion between them', '长大，行', ['zhǎng', null, 'háng']],
    ['a deletion', '行', ['háng']],
    ['a replacement', '长水', ['zhǎng', null]],
    ['pinyin being composed', '长 shui 行', ['zhǎng', 'háng']],
  ])('keeps overrides with their characters across %s', (_, text, expected) => {
    expect(moveReadingOverrides(['zhǎng', 'háng'], '长行', text)).toEqual(expected);
  });
});

describe('findMessageWords', () => {
  it('finds nothing to tidy in a plain list', () => {
    expect(findMessageWords('1. 看见 2. 那边、看见')).toBeNull();
  });

  it('finds the words among greetings and bracketed pinyin', () => {
    const words = findMessageWords('各位家长好！看见、长(zhǎng)大');

    expect(words.map((word) => word.text)).toEqual(['看见', '长大']);
  });
});
