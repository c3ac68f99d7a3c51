import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSheetFileName } from '.';

describe('createSheetFileName', () => {
  it.each([
    ['小蝌蚪找妈妈', '小蝌蚪找妈妈.pdf'],
    ['../1/2 <第３课>: 100%？', '1-2-第3课-100.pdf'],
    ['😀 /', 'Inkgrid.pdf'],
  ])('names the sheet %s as %s', (title, expected) => {
    expect(createSheetFileName(title)).toBe(expected);
  });

  it('gives any title a name of at most 255 bytes without a reserved character', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 500, size: 'max' }), (title) => {
        const fileName = createSheetFileName(title);

        expect(fileName).toMatch(/^[^\s\\/:*?"<>|%#.\p{C}]+\.pdf$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
