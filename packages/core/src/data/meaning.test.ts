import { describe, expect, it } from 'vitest';

import { getMeaningForReading } from './meaning';

describe('getMeaningForReading', () => {
  it('returns the line of the reading from a Chinese meaning', () => {
    expect(getMeaningForReading('cháng：距离大。\nzhǎng：变高变大。', 'zhǎng')).toBe('变高变大。');
  });

  it('returns the line of the reading from an English meaning', () => {
    expect(getMeaningForReading('lǜ: rate\nshuài: to lead; rash', 'lǜ')).toBe('rate');
  });

  it('distinguishes readings that differ only in tone', () => {
    expect(getMeaningForReading('de: particle\ndé: to get', 'dé')).toBe('to get');
  });

  it('returns a text that is not split by reading whole', () => {
    expect(getMeaningForReading('燃烧时发出的光和热。', 'huǒ')).toBe('燃烧时发出的光和热。');
  });

  it('returns undefined when a split text has no line for the reading', () => {
    expect(getMeaningForReading('háng: row', 'xíng')).toBeUndefined();
  });
});
