import type { BoundingBox } from '@inkgrid/core';

import { OVERLAY_OPERATOR, type Part, rebasePart, type Split } from '../decomposition';
import type { PlacedStroke } from '../glyphs/placedStroke';
import { averageBoxes, createBoxTransform, transformStrokes } from './boxes';
import type { ComponentIndex, ComponentInstance } from './componentIndex';
import { getPartPosition, type Position } from './position';

/** A part of the target character, and the box that it should fill. */
export interface Slot {
  part: Part;
  position: Position;
  box: BoundingBox;
}

/** A slot filled with the strokes of one instance. */
export interface PlacedComponent {
  part: Part;
  position: Position;
  strokes: readonly PlacedStroke[];
  selectionCost: number;
}

export interface PlanOptions {
  /** Components are split to this depth even where an instance exists. */
  minDepth: number;
  /** The rank of the layout template to follow; null averages the nearest ones. */
  layoutRank: number | null;
  /** The rank of the whole character's split to follow; null takes the cheapest plan. */
  splitRank: number | null;
}

/** An instance up to this cost is used without trying its parts separately. */
const ACCEPTED_SELECTION_COST = 0.75;
const SPLIT_COST = 0.35;
/** Parts that cross each other are harder to align than parts that stand apart. */
const OVERLAY_SPLIT_COST = 1.5;
const MAX_PLAN_DEPTH = 5;
/** Smaller components look better whole, even when their parts would fit the guide more closely. */
const MIN_FORCED_SPLIT_STROKE_COUNT = 9;

export function placeInstance(
  slot: Slot,
  instance: ComponentInstance,
  selectionCost: number,
): PlacedComponent {
  const strokes = transformStrokes(instance.strokes, createBoxTransform(instance.box, slot.box));
  return { part: slot.part, position: slot.position, strokes, selectionCost };
}

interface Plan {
  components: PlacedComponent[];
  cost: number;
}

function selectCheapestPlan(plans: (Plan | null)[]): Plan | null {
  return plans.reduce(
    (best, plan) => (plan !== null && plan.cost < (best?.cost ?? Infinity) ? plan : best),
    null,
  );
}

function planSplit(
  index: ComponentIndex,
  slot: Slot,
  split: Split,
  options: PlanOptions,
  depth: number,
): Plan | null {
  const layouts = index.layouts.listLayouts(split, slot.box);
  if (layouts.length === 0) return null;
  const usedLayouts = options.layoutRank === null ? layouts : [layouts[options.layoutRank % layouts.length]];
  const plan: Plan = {
    components: [],
    cost: split.cost + (split.operator === OVERLAY_OPERATOR ? OVERLAY_SPLIT_COST : SPLIT_COST),
  };
  for (const [partIndex, part] of split.parts.entries()) {
    const partSlot = {
      part: rebasePart(part, slot.part.strokeIndices),
      position: getPartPosition(slot.position, split.operator, partIndex, split.parts.length),
      box: averageBoxes(usedLayouts.map((layout) => layout[partIndex])),
    };
    const partPlan = planSlot(index, partSlot, options, depth + 1);
    if (partPlan === null) return null;
    plan.components.push(...partPlan.components);
    plan.cost += (partPlan.cost * part.sequence.length) / slot.part.sequence.length;
  }
  return plan;
}

/** False where the parts depend on each other's shape, so that an instance of the whole is always better. */
function isSeparable({ operator, parts }: Split): boolean {
  return operator !== OVERLAY_OPERATOR && parts.every(({ sequence }) => sequence.length > 1);
}

function planSlot(index: ComponentIndex, slot: Slot, options: PlanOptions, depth: number): Plan | null {
  const best = index.selectInstances(slot.part, slot.box, slot.position, 1).at(0);
  const wholePlan = best
    ? { components: [placeInstance(slot, best.item, best.cost)], cost: best.cost }
    : null;
  const isSplitForced =
    depth < options.minDepth && (depth === 0 || slot.part.sequence.length >= MIN_FORCED_SPLIT_STROKE_COUNT);
  const isAccepted = !isSplitForced && (wholePlan?.cost ?? Infinity) <= ACCEPTED_SELECTION_COST;
  if (isAccepted || depth === MAX_PLAN_DEPTH) return wholePlan;

  const splits = index
    .listTrustedSplits(slot.part)
    .filter((_, rank) => depth > 0 || options.splitRank === null || rank === options.splitRank)
    .filter((split) => wholePlan === null || isSeparable(split));
  const splitPlan = selectCheapestPlan(splits.map((split) => planSplit(index, slot, split, options, depth)));
  return isSplitForced ? (splitPlan ?? wholePlan) : selectCheapestPlan([wholePlan, splitPlan]);
}

/** Divides `slot` until every part has an instance. Returns null when some part has none. */
export function planComponents(
  index: ComponentIndex,
  slot: Slot,
  options: PlanOptions,
): PlacedComponent[] | null {
  return planSlot(index, slot, options, 0)?.components ?? null;
}

/** The strokes of all components, in the standard's order. */
export function orderStrokes(components: readonly PlacedComponent[]): PlacedStroke[] {
  const orderedStrokes: PlacedStroke[] = [];
  for (const { part, strokes } of components) {
    part.strokeIndices.forEach((strokeIndex, index) => (orderedStrokes[strokeIndex] = strokes[index]));
  }
  return orderedStrokes;
}
