import type { PlacedStroke } from '../glyphs/placedStroke';
import { IDENTITY_TRANSFORM, type Transform } from '../glyphs/transform';
import { getPlacedMedian, transformStrokes } from './boxes';
import { matchSamples } from './matching';
import { type Sample, SAMPLE_SPACING, sampleMedian } from './samples';

/** Strokes that share one scale and translation. */
export type StrokeGroup = readonly PlacedStroke[];

export interface FitOptions {
  iterationCount: number;
  /** Resists a change of scale like one match this far from the centre of the group. */
  scaleStiffness: number;
  /** Resists a translation like this many matches. */
  translationStiffness: number;
  /** No axis is scaled by more than this factor, or less than its inverse. */
  maxScale: number;
}

/** Matches farther apart than this pull no harder, so a stroke that the guide lacks does little harm. */
const OUTLIER_DISTANCE = 30;
/** The weight of a match along its line, where it says little about position. */
const TANGENTIAL_WEIGHT = 0.05;
/** Two samples of one line can be this far apart merely because of the sampling. */
const MAX_TANGENTIAL_GAP = 0.6 * SAMPLE_SPACING;

/** Weighted least squares for `target = scale × source + translation` on one axis. */
class AxisRegression {
  private totalWeight = 0;
  private sumSource = 0;
  private sumTarget = 0;
  private sumSourceSquared = 0;
  private sumProduct = 0;

  addPair(source: number, target: number, weight: number): void {
    this.totalWeight += weight;
    this.sumSource += weight * source;
    this.sumTarget += weight * target;
    this.sumSourceSquared += weight * source * source;
    this.sumProduct += weight * source * target;
  }

  solveTransform({ scaleStiffness, maxScale }: FitOptions): [scale: number, translation: number] {
    const meanSource = this.sumSource / this.totalWeight;
    const meanTarget = this.sumTarget / this.totalWeight;
    const variance = this.sumSourceSquared - meanSource * this.sumSource;
    const covariance = this.sumProduct - meanSource * this.sumTarget;
    const freeScale = (covariance + scaleStiffness ** 2) / (variance + scaleStiffness ** 2);
    const scale = Math.min(maxScale, Math.max(1 / maxScale, freeScale));
    return [scale, meanTarget - scale * meanSource];
  }
}

function transformSample({ x, y, cosine, sine }: Sample, transform: Transform): Sample {
  const { scaleX, scaleY, translateX, translateY } = transform;
  const squaredX = (1 + cosine) * scaleX * scaleX;
  const squaredY = (1 - cosine) * scaleY * scaleY;
  return {
    x: x * scaleX + translateX,
    y: y * scaleY + translateY,
    cosine: (squaredX - squaredY) / (squaredX + squaredY),
    sine: (2 * sine * scaleX * scaleY) / (squaredX + squaredY),
  };
}

/** Collects the matches of one group and solves for its transform. */
class GroupRegression {
  private readonly xAxis = new AxisRegression();
  private readonly yAxis = new AxisRegression();

  /** `initial` is the sample before the fit, and `current` the same sample under the latest transform. */
  addMatch(initial: Sample, current: Sample, guide: Sample, distance: number): void {
    const weight = Math.min(1, OUTLIER_DISTANCE / distance);
    const deltaX = guide.x - current.x;
    const deltaY = guide.y - current.y;
    const tangentialX = (deltaX * (1 + current.cosine) + deltaY * current.sine) / 2;
    const tangentialY = (deltaX * current.sine + deltaY * (1 - current.cosine)) / 2;
    // Beside a line, only the distance across it matters; past its end, the whole offset does.
    if (tangentialX ** 2 + tangentialY ** 2 > MAX_TANGENTIAL_GAP ** 2) {
      this.xAxis.addPair(initial.x, guide.x, weight);
      this.yAxis.addPair(initial.y, guide.y, weight);
    } else {
      this.xAxis.addPair(
        initial.x,
        guide.x - tangentialX,
        weight * (TANGENTIAL_WEIGHT + (1 - current.cosine) / 2),
      );
      this.yAxis.addPair(
        initial.y,
        guide.y - tangentialY,
        weight * (TANGENTIAL_WEIGHT + (1 + current.cosine) / 2),
      );
    }
  }

  addAnchor({ x, y }: Sample, weight: number): void {
    this.xAxis.addPair(x, x, weight);
    this.yAxis.addPair(y, y, weight);
  }

  solveTransform(options: FitOptions): Transform {
    const [scaleX, translateX] = this.xAxis.solveTransform(options);
    const [scaleY, translateY] = this.yAxis.solveTransform(options);
    return { scaleX, scaleY, translateX, translateY };
  }
}

/** The samples of all groups in one list, and the index of the group of each. */
export function sampleGroups(groups: readonly StrokeGroup[]): { samples: Sample[]; groupIndices: number[] } {
  const samples: Sample[] = [];
  const groupIndices: number[] = [];
  groups.forEach((strokes, groupIndex) => {
    for (const stroke of strokes) {
      for (const sample of sampleMedian(getPlacedMedian(stroke))) {
        samples.push(sample);
        groupIndices.push(groupIndex);
      }
    }
  });
  return { samples, groupIndices };
}

/** Symmetric iterative closest point: scales and translates each group onto `guideSamples`. */
export function fitGroups(
  groups: readonly StrokeGroup[],
  guideSamples: readonly Sample[],
  options: FitOptions,
): StrokeGroup[] {
  const { samples, groupIndices } = sampleGroups(groups);
  const sampleCounts = groups.map(
    (_, group) => groupIndices.lastIndexOf(group) - groupIndices.indexOf(group) + 1,
  );
  let transforms = groups.map(() => IDENTITY_TRANSFORM);
  for (let iteration = 0; iteration < options.iterationCount; iteration++) {
    const moved = samples.map((sample, index) => transformSample(sample, transforms[groupIndices[index]]));
    const { toGuide, toStrokes } = matchSamples(moved, guideSamples);
    const regressions = groups.map(() => new GroupRegression());
    groupIndices.forEach((group, index) => {
      regressions[group].addAnchor(samples[index], options.translationStiffness / sampleCounts[group]);
      regressions[group].addMatch(
        samples[index],
        moved[index],
        guideSamples[toGuide.indices[index]],
        toGuide.distances[index],
      );
    });
    toStrokes.indices.forEach((index, guideIndex) =>
      regressions[groupIndices[index]].addMatch(
        samples[index],
        moved[index],
        guideSamples[guideIndex],
        toStrokes.distances[guideIndex],
      ),
    );
    transforms = regressions.map((regression) => regression.solveTransform(options));
  }
  return groups.map((strokes, index) => transformStrokes(strokes, transforms[index]));
}
