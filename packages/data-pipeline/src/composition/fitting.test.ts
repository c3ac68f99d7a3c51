import { describe, expect, it } from 'vitest';

import { transformStrokes } from './boxes';
import { measureFitError } from './fitError';
import { fitGroups } from './fitting';
import { createGuide, measureStrokeErrors, placeGlyph } from './testing/fixtures';

const OPTIONS = { iterationCount: 10, scaleStiffness: 50, translationStiffness: 0.1, maxScale: 2 };

describe('fitGroups', () => {
  it('undoes a different scale and translation of each component', () => {
    const strokes = placeGlyph('村');
    const groups = [
      transformStrokes(strokes.slice(0, 4), { scaleX: 0.8, scaleY: 0.9, translateX: 20, translateY: 90 }),
      transformStrokes(strokes.slice(4), { scaleX: 1.15, scaleY: 1, translateX: -120, translateY: -50 }),
    ];

    const fitted = fitGroups(groups, createGuide('村').samples, OPTIONS).flat();

    expect(Math.max(...measureStrokeErrors(groups.flat(), '村'))).toBeGreaterThan(50);
    expect(Math.max(...measureStrokeErrors(fitted, '村'))).toBeLessThan(15);
  });

  it('scales no further than maxScale', () => {
    const group = transformStrokes(placeGlyph('口'), {
      scaleX: 0.6,
      scaleY: 0.6,
      translateX: 205,
      translateY: 205,
    });

    const [[{ transform }]] = fitGroups([group], createGuide('口').samples, { ...OPTIONS, maxScale: 1.1 });

    expect(transform.scaleX).toBeCloseTo(0.66);
  });
});

describe('measureFitError', () => {
  const { samples } = createGuide('王');

  it('is small for a glyph and its own outline', () => {
    expect(measureFitError(placeGlyph('王'), samples).overall).toBeLessThan(16);
  });

  it('reports a stroke of the guide that the glyph lacks as uncovered', () => {
    expect(measureFitError(placeGlyph('王').slice(1), samples).uncovered).toBeGreaterThan(100);
  });

  it('reports a stroke that the guide lacks as the worst stroke', () => {
    const [strayDot] = placeGlyph('汉');

    expect(measureFitError([...placeGlyph('王'), strayDot], samples).worstStroke).toBeGreaterThan(50);
  });
});
