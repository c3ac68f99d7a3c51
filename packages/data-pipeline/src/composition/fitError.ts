import type { PlacedStroke } from '../glyphs/placedStroke';
import { sampleGroups } from './fitting';
import { matchSamples } from './matching';
import type { Sample } from './samples';

/** Distances between strokes and their guide, by position and orientation, in the 1024 box. */
export interface FitError {
  /** Root mean square over both directions. */
  overall: number;
  /** The mean distance of the stroke that lies farthest from the guide. */
  worstStroke: number;
  /** The 97th percentile of the distance from the guide to the strokes. */
  uncovered: number;
}

const UNCOVERED_PERCENTILE = 0.97;

function getMean(values: Float64Array): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getMeanSquare(values: Float64Array): number {
  return values.reduce((sum, value) => sum + value * value, 0) / values.length;
}

export function measureFitError(strokes: readonly PlacedStroke[], guideSamples: readonly Sample[]): FitError {
  const { samples, groupIndices } = sampleGroups(strokes.map((stroke) => [stroke]));
  const { toGuide, toStrokes } = matchSamples(samples, guideSamples);
  const strokeErrors = strokes.map((_, index) =>
    getMean(toGuide.distances.subarray(groupIndices.indexOf(index), groupIndices.lastIndexOf(index) + 1)),
  );
  return {
    overall: Math.sqrt((getMeanSquare(toGuide.distances) + getMeanSquare(toStrokes.distances)) / 2),
    worstStroke: Math.max(...strokeErrors),
    uncovered: toStrokes.distances.toSorted()[Math.floor(guideSamples.length * UNCOVERED_PERCENTILE)],
  };
}
