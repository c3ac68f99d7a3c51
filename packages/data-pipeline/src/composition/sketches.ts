import {
  type BoundingBox,
  getBoundingBox,
  getDistance,
  type Point,
  resamplePolyline,
  STROKE_KINDS,
  type StrokeKind,
} from '@inkgrid/core';

import { parsePoint } from '../glyphs/parsePoint';
import type { PlacedStroke } from '../glyphs/placedStroke';
import { readTableRows } from '../tableFile';
import {
  calculateResizeCost,
  createBoxTransform,
  getPlacedMedian,
  getStrokesBox,
  transformStrokes,
} from './boxes';

import { selectLowest } from './selectLowest';

/** A component that no source glyph contains, given as a name and a rough centre line for each stroke. */
export interface Sketch {
  component: string;
  strokes: { kind: StrokeKind; points: Point[] }[];
}

/** One unit of a sketch is this many box units. */
const SKETCH_SCALE = 10;
const SHORTLIST_LENGTH = 400;
const COMPARISON_POINT_COUNT = 12;
/** The mean distance, in box units, that one unit of resize cost is worth. */
const RESIZE_COST_WEIGHT = 25;
const STROKE_COUNT_WEIGHT = 0.5;

/** Parses a stroke name and its points, such as `横折 30,20 70,18 68,50`. */
export function parseSketch([component, ...strokeTexts]: readonly string[]): Sketch {
  const strokes = strokeTexts.map((strokeText) => {
    const [kind, ...pointTexts] = strokeText.split(' ');
    if (!(kind in STROKE_KINDS))
      throw new Error(`the sketch of ${component} has the unknown stroke name ${kind}`);
    const points = pointTexts.map(parsePoint).map(([x, y]): Point => [x * SKETCH_SCALE, y * SKETCH_SCALE]);
    return { kind: kind as StrokeKind, points };
  });
  return { component, strokes };
}

export function readSketches(): Sketch[] {
  return readTableRows('componentSketches.tsv').map(parseSketch);
}

interface BoxedStroke {
  stroke: PlacedStroke;
  box: BoundingBox;
}

function selectStroke(
  candidates: readonly BoxedStroke[],
  points: Point[],
  strokeCount: number,
): PlacedStroke {
  const expectedBox = getBoundingBox(points);
  const expectedPoints = resamplePolyline(points, COMPARISON_POINT_COUNT);
  const getSizeCost = ({ stroke, box }: BoxedStroke): number =>
    RESIZE_COST_WEIGHT * calculateResizeCost(box, expectedBox) +
    STROKE_COUNT_WEIGHT * Math.abs(stroke.sourceStrokeCount - strokeCount);
  const getShapeCost = (stroke: PlacedStroke): number =>
    resamplePolyline(getPlacedMedian(stroke), COMPARISON_POINT_COUNT).reduce(
      (sum, point, index) => sum + getDistance(point, expectedPoints[index]) / COMPARISON_POINT_COUNT,
      0,
    );
  const shortlist = selectLowest(candidates, SHORTLIST_LENGTH, getSizeCost).map(({ item, cost }) => ({
    stroke: transformStrokes([item.stroke], createBoxTransform(item.box, expectedBox))[0],
    cost,
  }));
  return selectLowest(shortlist, 1, ({ stroke, cost }) => cost + getShapeCost(stroke))[0].item.stroke;
}

/** Draws each stroke of each sketch with the source stroke of the same name whose size and shape are closest. */
export function realizeSketches(
  sketches: readonly Sketch[],
  sourceStrokes: readonly PlacedStroke[],
): Map<string, PlacedStroke[]> {
  const boxedStrokes = sourceStrokes.map((stroke) => ({ stroke, box: getStrokesBox([stroke]) }));
  const realizeSketch = ({ component, strokes }: Sketch): PlacedStroke[] =>
    strokes.map(({ kind, points }) => {
      const candidates = boxedStrokes.filter(({ stroke }) => stroke.source.kind === kind);
      if (candidates.length === 0)
        throw new Error(`no source stroke is named ${kind}, which ${component} needs`);
      return selectStroke(candidates, points, strokes.length);
    });
  return new Map(sketches.map((sketch) => [sketch.component, realizeSketch(sketch)]));
}
