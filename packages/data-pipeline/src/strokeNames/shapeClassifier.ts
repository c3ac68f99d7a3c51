import { STROKE_KINDS, type StrokeClass, type StrokeKind } from '@inkgrid/core';

export interface ShapeExample {
  kind: StrokeKind;
  features: Float32Array;
}

const NEIGHBOR_COUNT = 12;
/** Bounds the query time; 横 alone has 25,000 examples. */
const MAX_EXAMPLES_PER_KIND = 2500;

/** Stops early, with a partial sum, once the sum reaches `limit`. */
function getSquaredDistance(first: Float32Array, second: Float32Array, limit: number): number {
  let sum = 0;
  for (let index = 0; index < first.length && sum < limit; index++) {
    const difference = first[index] - second[index];
    sum += difference * difference;
  }
  return sum;
}

function sampleEvenly(examples: ShapeExample[]): ShapeExample[] {
  const stride = Math.ceil(examples.length / MAX_EXAMPLES_PER_KIND);
  return examples.filter((_, index) => index % stride === 0);
}

/**
 * Nearest-neighbour voting on stroke shapes, among the names of one class.
 * The search is linear, because a k-d tree prunes almost nothing in the 29 dimensions of the features.
 */
export class ShapeClassifier {
  private readonly examplesByClass = new Map<StrokeClass, ShapeExample[]>();

  constructor(examples: readonly ShapeExample[]) {
    for (const kind of new Set(examples.map((example) => example.kind))) {
      const { strokeClass } = STROKE_KINDS[kind];
      this.examplesByClass.set(strokeClass, [
        ...(this.examplesByClass.get(strokeClass) ?? []),
        ...sampleEvenly(examples.filter((example) => example.kind === kind)),
      ]);
    }
  }

  /** The names of the nearest examples of `strokeClass`, nearest first. A stroke does not vote on itself. */
  getVotes(features: Float32Array, strokeClass: StrokeClass): StrokeKind[] {
    const examples = this.examplesByClass.get(strokeClass);
    if (!examples) throw new Error(`strokeClass ${strokeClass} has no examples`);

    const neighbors: { kind: StrokeKind; distance: number }[] = [];
    let limit = Infinity;
    for (const example of examples) {
      const distance = getSquaredDistance(features, example.features, limit);
      if (distance >= limit || example.features === features) continue;
      neighbors.push({ kind: example.kind, distance });
      neighbors.sort((first, second) => first.distance - second.distance).splice(NEIGHBOR_COUNT);
      limit = neighbors[NEIGHBOR_COUNT - 1]?.distance ?? Infinity;
    }
    return neighbors.map((neighbor) => neighbor.kind);
  }
}
