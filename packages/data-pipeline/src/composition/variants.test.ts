import { describe, expect, it } from 'vitest';

import { addVariantIds } from './variants';

const VARIANTS = new Map([['爲', ['為']]]);

describe('addVariantIds', () => {
  it('adds the variant form after the original IDS', () => {
    expect(addVariantIds(new Map([['偽', ['⿰亻爲']]]), VARIANTS).get('偽')).toEqual(['⿰亻爲', '⿰亻為']);
  });

  it('never makes a character a component of itself', () => {
    expect(addVariantIds(new Map([['為', ['⿱丶爲']]]), VARIANTS).get('為')).toEqual(['⿱丶爲']);
  });
});
