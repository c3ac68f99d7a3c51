import type { Point, StrokeMiss, StrokeResult, TimedPoint } from '@inkgrid/core';

const SAMPLE_INTERVAL_MS = 16;
const TREMOR_AMPLITUDE = 9;

/** Ink that follows `median` with a slight tremor, which differs with `phase`. */
function createInk(median: readonly Point[], phase: number): TimedPoint[] {
  return median.map(([x, y], index) => [
    x + TREMOR_AMPLITUDE * Math.sin(phase + index * 0.9),
    y + TREMOR_AMPLITUDE * Math.cos(phase * 1.7 + index * 0.7),
    index * SAMPLE_INTERVAL_MS,
  ]);
}

/** The results of writing `medians`, where each of `misses` costs its stroke one more try. */
export function createSampleStrokeResults(
  medians: readonly (readonly Point[])[],
  misses: readonly StrokeMiss[],
  phase = 0,
): StrokeResult[] {
  return medians.map((median, index) => {
    const miss = misses.find(({ strokeIndex }) => strokeIndex === index);
    return {
      index,
      tries: miss ? 2 : 1,
      ok: !miss,
      failReason: miss?.reason ?? 'none',
      points: createInk(median, phase + index),
    };
  });
}
