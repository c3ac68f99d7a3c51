import { describe, expect, it } from 'vitest';
import { countCharacters, extractHanCharacters, isHanCharacter } from '.';

describe('countCharacters', () => {
  it.each([
    ['empty text', '', 0],
    ['Han and Latin text', '小明 Li', 5],
    ['a surrogate pair', '𠮷田', 2],
    ['combining marks', 'lu\u0308\u030Cx\u0301', 3],
    ['a variation selector', '葛\u{E0100}', 1],
    ['a joined emoji', '👨‍👩‍👧‍👦', 1],
    ['an emoji with a skin tone', '👍🏽👍', 2],
    ['two flags', '🇨🇳🇫🇷', 2],
    ['a keycap', '1️⃣', 1],
    ['a line break', 'a\r\nb', 3],
  ])('counts %s as a reader would', (_, text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });
});

describe('extractHanCharacters', () => {
  it('keeps order and duplicates, and drops everything else', () => {
    expect(extractHanCharacters('“天天”向上, OK? 😀 ひ々')).toEqual(['天', '天', '向', '上']);
  });

  it('keeps a character outside the basic plane whole', () => {
    expect(extractHanCharacters('𬉼a𠳐')).toEqual(['𬉼', '𠳐']);
  });

  it('maps compatibility ideographs and radical code points to unified ideographs', () => {
    expect(extractHanCharacters('\uF9F4\u2F55\u2EE2\u2ED3\u2EF0').join('')).toBe('林火马长龙');
  });
});

describe('isHanCharacter', () => {
  it.each(['火', '𬉼', '\u2F55', '〇'])('accepts %s', (character) => {
    expect(isHanCharacter(character)).toBe(true);
  });

  it.each(['', 'a', '。', 'ひ', '火车'])('rejects "%s"', (character) => {
    expect(isHanCharacter(character)).toBe(false);
  });
});
