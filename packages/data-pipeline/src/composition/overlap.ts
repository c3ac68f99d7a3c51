import { findCrossing, getDistance, type Point } from '@inkgrid/core';
import KDBush from 'kdbush';

import type { PlacedStroke } from '../glyphs/placedStroke';
import { getPlacedMedian } from './boxes';
import { sampleGroups, type StrokeGroup } from './fitting';
import type { PlacedComponent } from './planning';
import type { Sample } from './samples';

/** Parallel centre lines closer than this merge into one stroke. */
const MERGE_DISTANCE = 22;
/** The dot product of two orientations; 0.5 is an angle of 30°. */
const MIN_PARALLELISM = 0.5;
/** A crossing this close to the tip of either stroke is a touch, which the typeface has too. */
const TOUCH_DISTANCE = 32;
/** Centre lines of two components that are closer than this leave no gap between their outlines. */
const CONTACT_DISTANCE = 46;

/** For each sample of `groups`, its group and the samples of other groups within `radius` of it. */
function listNeighbors(
  groups: readonly StrokeGroup[],
  radius: number,
): { group: number; sample: Sample; neighbors: Sample[] }[] {
  const { samples, groupIndices } = sampleGroups(groups);
  const tree = new KDBush(samples.length);
  for (const { x, y } of samples) tree.add(x, y);
  tree.finish();
  return samples.map((sample, index) => ({
    group: groupIndices[index],
    sample,
    neighbors: tree
      .within(sample.x, sample.y, radius)
      .filter((other) => groupIndices[other] !== groupIndices[index])
      .map((other) => samples[other]),
  }));
}

/** Counts the samples at which one component touches another. */
export function countContacts(components: readonly PlacedComponent[]): number {
  const groups = components.map(({ strokes }) => strokes);
  return listNeighbors(groups, CONTACT_DISTANCE).filter(({ neighbors }) => neighbors.length > 0).length;
}

/** The largest fraction of any stroke that runs along another stroke. */
export function measureMergedFraction(strokes: readonly PlacedStroke[]): number {
  const counts = strokes.map(() => ({ merged: 0, total: 0 }));
  for (const { group, sample, neighbors } of listNeighbors(
    strokes.map((stroke) => [stroke]),
    MERGE_DISTANCE,
  )) {
    counts[group].total++;
    if (neighbors.some(({ cosine, sine }) => cosine * sample.cosine + sine * sample.sine > MIN_PARALLELISM)) {
      counts[group].merged++;
    }
  }
  return Math.max(...counts.map(({ merged, total }) => merged / total));
}

function isCrossing(first: readonly Point[], second: readonly Point[]): boolean {
  const crossing = findCrossing(first, second);
  const tips = [first[0], first[first.length - 1], second[0], second[second.length - 1]];
  return crossing !== null && tips.every((tip) => getDistance(tip, crossing) > TOUCH_DISTANCE);
}

/** Counts the pairs of strokes that cross although their components should stand apart. */
export function countCollisions(components: readonly PlacedComponent[]): number {
  const medians = components.map(({ strokes }) => strokes.map(getPlacedMedian));
  let collisionCount = 0;
  components.forEach((component, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      if ([component, components[otherIndex]].every(({ position }) => position.isOverlaid)) continue;
      for (const median of medians[index]) {
        collisionCount += medians[otherIndex].filter((other) => isCrossing(median, other)).length;
      }
    }
  });
  return collisionCount;
}
