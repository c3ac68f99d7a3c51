import { describe, expect, it } from 'vitest';
import { convertPath } from './convertPath';

describe('convertPath', () => {
  it('makes relative segments absolute and a quadratic curve cubic', () => {
    expect(convertPath('M30 30q30 0 30 30l-30 0z').split(/\s+/).join(' ')).toBe(
      '30 30 m 50 30 60 40 60 60 c 30 60 l h ',
    );
  });
});
