import type { Sample } from './samples';

/** For each sample of one set, its nearest sample in the other set and the distance to it. */
export interface Matches {
  indices: Int32Array;
  distances: Float64Array;
}

/** Perpendicular samples at one point count as twice this far apart. */
const ORIENTATION_WEIGHT = 28;
const DIMENSION_COUNT = 4;

function createMatches(count: number): Matches {
  return { indices: new Int32Array(count), distances: new Float64Array(count).fill(Infinity) };
}

/**
 * Matches both sets to each other, by position and orientation. One set moves on every iteration and has
 * a few hundred samples, so one pass over all pairs is cheaper than building a tree for each direction.
 */
export function matchSamples(
  strokeSamples: readonly Sample[],
  guideSamples: readonly Sample[],
): { toGuide: Matches; toStrokes: Matches } {
  const toGuide = createMatches(strokeSamples.length);
  const toStrokes = createMatches(guideSamples.length);
  const guideValues = new Float64Array(guideSamples.length * DIMENSION_COUNT);
  guideSamples.forEach(({ x, y, cosine, sine }, index) => {
    const offset = index * DIMENSION_COUNT;
    guideValues[offset] = x;
    guideValues[offset + 1] = y;
    guideValues[offset + 2] = cosine;
    guideValues[offset + 3] = sine;
  });

  const guideDistances = toStrokes.distances;
  for (let strokeIndex = 0; strokeIndex < strokeSamples.length; strokeIndex++) {
    const { x, y, cosine, sine } = strokeSamples[strokeIndex];
    let minDistance = Infinity;
    for (let guideIndex = 0; guideIndex < guideDistances.length; guideIndex++) {
      const offset = guideIndex * DIMENSION_COUNT;
      const deltaX = guideValues[offset] - x;
      const deltaY = guideValues[offset + 1] - y;
      const deltaCosine = guideValues[offset + 2] - cosine;
      const deltaSine = guideValues[offset + 3] - sine;
      const distance =
        deltaX * deltaX +
        deltaY * deltaY +
        ORIENTATION_WEIGHT ** 2 * (deltaCosine * deltaCosine + deltaSine * deltaSine);
      if (distance < minDistance) {
        minDistance = distance;
        toGuide.indices[strokeIndex] = guideIndex;
      }
      if (distance < guideDistances[guideIndex]) {
        guideDistances[guideIndex] = distance;
        toStrokes.indices[guideIndex] = strokeIndex;
      }
    }
    toGuide.distances[strokeIndex] = Math.sqrt(minDistance);
  }
  for (let index = 0; index < guideDistances.length; index++)
    guideDistances[index] = Math.sqrt(guideDistances[index]);
  return { toGuide, toStrokes };
}
