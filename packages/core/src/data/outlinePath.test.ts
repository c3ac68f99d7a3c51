import { describe, expect, it } from 'vitest';
import { parseOutlinePath } from '.';

const EXPECTED_SEGMENTS = [
  { command: 'M', coordinates: [10, 20] },
  { command: 'Q', coordinates: [15, 10, 30, 20] },
  { command: 'L', coordinates: [-5, 40] },
  { command: 'C', coordinates: [0, 45, 5, 45, 8.5, 30] },
  { command: 'Z', coordinates: [] },
  { command: 'M', coordinates: [11, 22] },
];

describe('parseOutlinePath', () => {
  it('keeps absolute coordinates', () => {
    const outlinePath = 'M 10 20 Q 15 10 30 20 L -5 40 C 0 45 5 45 8.5 30 Z M 11 22';

    expect(parseOutlinePath(outlinePath)).toEqual(EXPECTED_SEGMENTS);
  });

  it('repeats a command whose letter is omitted', () => {
    expect(parseOutlinePath('M1 1q1 0 2 2-1 0 3 3l1 1 2 2')).toEqual(
      parseOutlinePath('M1 1Q2 1 3 3Q2 3 6 6L7 7L9 9'),
    );
  });

  it('resolves relative coordinates, from the start of the subpath after a close', () => {
    expect(parseOutlinePath('M10 20q5-10 20 0l-35 20c5 5 10 5 13.5-10zm1 2')).toEqual(EXPECTED_SEGMENTS);
  });
});
