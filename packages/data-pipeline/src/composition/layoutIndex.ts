import type { BoundingBox } from '@inkgrid/core';

import { getComponentKey, type Part, type Split } from '../decomposition';
import { averageBoxes, calculateResizeCost, createBoxTransform, transformBox } from './boxes';
import { selectLowest } from './selectLowest';

/** How one existing glyph divides a box between the parts of a split. */
interface LayoutTemplate {
  box: BoundingBox;
  partBoxes: BoundingBox[];
  partKeys: string[];
  partFeatures: number[][];
}

const TEMPLATE_COUNT = 4;
const STROKE_CLASSES = [...'12345'];
const DIFFERENT_PART_COST = 1;
const RESIZE_WEIGHT = 2;
const CLASS_COUNT_WEIGHT = 1 / 3;
const STROKE_COUNT_WEIGHT = 1.5;
/** Bounds the search among templates that share only the operator. */
const MAX_UNRELATED_TEMPLATE_COUNT = 1500;

/** Square roots, because the room that a part takes grows more slowly than its stroke count. */
function getPartFeatures({ sequence }: Part): number[] {
  const classCounts = STROKE_CLASSES.map((digit) => sequence.split(digit).length - 1);
  return [
    ...classCounts.map((count) => CLASS_COUNT_WEIGHT * Math.sqrt(count)),
    STROKE_COUNT_WEIGHT * Math.sqrt(sequence.length),
  ];
}

function calculateFeatureDistance(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0);
}

/** Predicts the boxes of the parts of a split from similar splits in existing glyphs. */
export class LayoutIndex {
  private readonly templates = new Map<string, LayoutTemplate[]>();

  addSplit(split: Split, box: BoundingBox, partBoxes: BoundingBox[]): void {
    const partKeys = split.parts.map(getComponentKey);
    const template = { box, partBoxes, partKeys, partFeatures: split.parts.map(getPartFeatures) };
    for (const key of [split.operator, ...this.listSharedPartKeys(split)]) {
      if (!this.templates.has(key)) this.templates.set(key, []);
      this.templates.get(key)!.push(template);
    }
  }

  /** Lists the part boxes of the nearest templates, best first, mapped into `box`. */
  listLayouts(split: Split, box: BoundingBox): BoundingBox[][] {
    return this.selectTemplates(split, box).map((template) =>
      template.partBoxes.map((partBox) => transformBox(partBox, createBoxTransform(template.box, box))),
    );
  }

  /** The mean box of the templates nearest to `split` in `approximateBox`. */
  predictBox(split: Split, approximateBox: BoundingBox): BoundingBox {
    return averageBoxes([
      approximateBox,
      ...this.selectTemplates(split, approximateBox).map(({ box }) => box),
    ]);
  }

  private selectTemplates(split: Split, box: BoundingBox): LayoutTemplate[] {
    const partKeys = split.parts.map(getComponentKey);
    const partFeatures = split.parts.map(getPartFeatures);
    const related = new Set(this.listSharedPartKeys(split).flatMap((key) => this.templates.get(key) ?? []));
    const candidates =
      related.size > 0
        ? related
        : (this.templates.get(split.operator)?.slice(0, MAX_UNRELATED_TEMPLATE_COUNT) ?? []);
    const getCost = (template: LayoutTemplate): number =>
      partKeys.reduce(
        (sum, key, index) =>
          key === template.partKeys[index]
            ? sum
            : sum +
              DIFFERENT_PART_COST +
              calculateFeatureDistance(partFeatures[index], template.partFeatures[index]),
        RESIZE_WEIGHT * calculateResizeCost(template.box, box),
      );
    return selectLowest(candidates, TEMPLATE_COUNT, getCost).map(({ item }) => item);
  }

  private listSharedPartKeys({ operator, parts }: Split): string[] {
    return parts.map((part, index) => `${operator}${index} ${getComponentKey(part)}`);
  }
}
