import { describe, expect, it } from 'vitest';
import { chooseTestItems } from './chooseTestItems';

const ITEMS = [...'一二三二一四五六'].map((code) => ({ code }));

function chooseCodes(count, getRandom) {
  return chooseTestItems(ITEMS, count, getRandom)
    .map((item) => item.code)
    .join('');
}

describe('chooseTestItems', () => {
  it('draws the requested count by the random numbers', () => {
    expect([chooseCodes(3, () => 0), chooseCodes(3, () => 0.99)]).toEqual(['一二三', '六五四']);
  });

  it('repeats no character when the count exceeds the source', () => {
    expect(chooseCodes(30, () => 0)).toBe('一二三四五六');
  });
});
