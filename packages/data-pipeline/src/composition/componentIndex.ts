import type { BoundingBox } from '@inkgrid/core';

import { type Decomposer, getAxis, getComponentKey, type Part, type Split } from '../decomposition';
import { getClassSequence } from '../glyphs/classSequence';
import type { PlacedStroke } from '../glyphs/placedStroke';
import { calculateResizeCost, getCenter, getStrokesBox } from './boxes';
import { LayoutIndex } from './layoutIndex';
import { calculatePositionCost, getPartPosition, type Position, WHOLE_CHARACTER } from './position';
import { type Ranked, selectLowest } from './selectLowest';

export type Component = Omit<Part, 'strokeIndices'>;

/** A component as one existing glyph draws it. */
export interface ComponentInstance {
  strokes: readonly PlacedStroke[];
  box: BoundingBox;
  position: Position;
  /** Added to the cost of selecting it. */
  baseCost: number;
}

const MAX_DEPTH = 4;
/** Splits this much worse than a component's best split are not trusted. */
const MAX_SPLIT_COST_MARGIN = 0.9;
const MAX_SPLIT_COST = 4.5;
/** Neighbours in a row or column may share this fraction of the larger one's extent. */
const MAX_SHARED_EXTENT = 0.85;
const SIMPLE_STROKES: Record<string, string> = { 1: '一', 2: '丨', 3: '丿', 4: '丶' };

/** False when the boxes show that the strokes were assigned to the wrong parts. */
function isLayoutPlausible(split: Split, partBoxes: BoundingBox[]): boolean {
  const axis = getAxis(split);
  if (axis === undefined) return true;
  const [axisIndex, start, end] =
    axis === 'horizontal' ? ([0, 'left', 'right'] as const) : ([1, 'top', 'bottom'] as const);
  return partBoxes.slice(1).every((box, index) => {
    const previous = partBoxes[index];
    const largerExtent = Math.max(previous[end] - previous[start], box[end] - box[start]);
    return (
      getCenter(previous)[axisIndex] < getCenter(box)[axisIndex] &&
      previous[end] - box[start] < MAX_SHARED_EXTENT * largerExtent
    );
  });
}

/** The component instances and layouts of existing glyphs. */
export class ComponentIndex {
  readonly layouts = new LayoutIndex();
  private readonly instances = new Map<string, ComponentInstance[]>();

  constructor(private readonly decomposer: Decomposer) {}

  /** Indexes `strokes` as a whole and as the components that its splits reach. */
  addGlyph(character: string, strokes: readonly PlacedStroke[], baseCost: number): void {
    const sequence = getClassSequence(strokes.map(({ source }) => source));
    const instance = { strokes, box: getStrokesBox(strokes), position: WHOLE_CHARACTER, baseCost };
    this.addInstance({ component: character, sequence }, instance, 0, new Map());
  }

  listTrustedSplits({ component, sequence }: Component): Split[] {
    const splits = this.decomposer.listSplits(component, sequence);
    return splits.filter(
      ({ cost }) => cost <= Math.min(MAX_SPLIT_COST, splits[0].cost + MAX_SPLIT_COST_MARGIN),
    );
  }

  /** The `count` instances of `component` that suit `box` and `position` best. */
  selectInstances(
    component: Component,
    box: BoundingBox,
    position: Position,
    count: number,
  ): Ranked<ComponentInstance>[] {
    const simpleStroke = { component: SIMPLE_STROKES[component.sequence], sequence: component.sequence };
    const instances =
      this.instances.get(getComponentKey(component)) ??
      this.instances.get(getComponentKey(simpleStroke)) ??
      [];
    return selectLowest(
      instances,
      count,
      (instance) =>
        instance.baseCost +
        calculateResizeCost(instance.box, box) +
        calculatePositionCost(instance.position, position),
    );
  }

  /** `visitedKeys` holds the keys already indexed for each first stroke, since splits can share parts. */
  private addInstance(
    component: Component,
    instance: ComponentInstance,
    depth: number,
    visitedKeys: Map<PlacedStroke, string[]>,
  ): void {
    const key = getComponentKey(component);
    const keys = visitedKeys.get(instance.strokes[0]) ?? [];
    if (keys.includes(key)) return;
    visitedKeys.set(instance.strokes[0], [...keys, key]);
    if (!this.instances.has(key)) this.instances.set(key, []);
    this.instances.get(key)!.push(instance);
    if (depth === MAX_DEPTH) return;

    for (const split of this.listTrustedSplits(component)) {
      const partStrokes = split.parts.map((part) =>
        part.strokeIndices.map((index) => instance.strokes[index]),
      );
      const partBoxes = partStrokes.map(getStrokesBox);
      if (!isLayoutPlausible(split, partBoxes)) continue;
      this.layouts.addSplit(split, instance.box, partBoxes);
      split.parts.forEach((part, index) => {
        const position = getPartPosition(instance.position, split.operator, index, split.parts.length);
        const partInstance = {
          strokes: partStrokes[index],
          box: partBoxes[index],
          position,
          baseCost: instance.baseCost,
        };
        this.addInstance(part, partInstance, depth + 1, visitedKeys);
      });
    }
  }
}
