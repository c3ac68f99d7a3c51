import { describe, expect, it } from 'vitest';

import { traceOutline } from './guides';

describe('traceOutline', () => {
  it('samples the centre line of a horizontal bar along its length', () => {
    const samples = traceOutline('M200 470H800V530H200Z');

    expect(Math.max(...samples.map(({ y }) => Math.abs(y - 500)))).toBeLessThan(8);
    expect(Math.min(...samples.map(({ x }) => x))).toBeLessThan(245);
    expect(Math.max(...samples.map(({ x }) => x))).toBeGreaterThan(745);
  });

  it.each([
    ['horizontal', 'M200 470H800V530H200Z', 1, 0],
    ['vertical', 'M470 200H530V800H470Z', -1, 0],
    ['diagonal', 'M200 240L240 200L800 760L760 800Z', 0, 1],
  ])('orients the middle of a %s bar by twice its angle', (_, outlinePath, expectedCosine, expectedSine) => {
    const { cosine, sine } = traceOutline(outlinePath).find(({ x, y }) => Math.hypot(x - 500, y - 500) < 20);

    expect(cosine).toBeCloseTo(expectedCosine, 1);
    expect(sine).toBeCloseTo(expectedSine, 1);
  });
});
