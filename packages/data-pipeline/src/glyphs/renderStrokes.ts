import { parseOutlinePath, type Point, type Stroke } from '@inkgrid/core';

import type { PlacedStroke } from './placedStroke';
import { transformPoint } from './transform';

/** An outline point, as an offset from the part of the median that it moves with. */
interface AnchoredPoint {
  anchor: Point;
  offset: Point;
}

interface AnchoredSegment {
  command: string;
  points: AnchoredPoint[];
}

/** Blends neighbouring median edges, so that the outline stays smooth around a corner. */
const ANCHOR_SIGMA = 22;
const STROKE_COUNT_EXPONENT = 0.2;
const AREA_EXPONENT = 0.12;
const MIN_WEIGHT_SCALE = 0.55;
const MAX_WEIGHT_SCALE = 1.08;

const anchoredOutlines = new WeakMap<Stroke, AnchoredSegment[]>();

function anchorPoint(x: number, y: number, median: readonly Point[]): AnchoredPoint {
  let [sumX, sumY, totalWeight] = [0, 0, 0];
  for (let index = 1; index < median.length; index++) {
    const from = median[index - 1];
    const edgeX = median[index][0] - from[0];
    const edgeY = median[index][1] - from[1];
    const projection = ((x - from[0]) * edgeX + (y - from[1]) * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    const nearestX = from[0] + fraction * edgeX;
    const nearestY = from[1] + fraction * edgeY;
    const weight = Math.exp(-((x - nearestX) ** 2 + (y - nearestY) ** 2) / (2 * ANCHOR_SIGMA ** 2));
    sumX += weight * nearestX;
    sumY += weight * nearestY;
    totalWeight += weight;
  }
  const anchor: Point = [sumX / totalWeight, sumY / totalWeight];
  return { anchor, offset: [x - anchor[0], y - anchor[1]] };
}

function getAnchoredOutline(source: Stroke): AnchoredSegment[] {
  let outline = anchoredOutlines.get(source);
  if (outline === undefined) {
    outline = parseOutlinePath(source.outlinePath).map(({ command, coordinates }) => {
      const points: AnchoredPoint[] = [];
      for (let index = 0; index < coordinates.length; index += 2) {
        points.push(anchorPoint(coordinates[index], coordinates[index + 1], source.median));
      }
      return { command, points };
    });
    anchoredOutlines.set(source, outline);
  }
  return outline;
}

/** The typeface thins its strokes as a character gains strokes, and far less than it shrinks them. */
function getWeightScale({ sourceStrokeCount, transform }: PlacedStroke, strokeCount: number): number {
  const weightScale =
    (sourceStrokeCount / strokeCount) ** STROKE_COUNT_EXPONENT *
    (transform.scaleX * transform.scaleY) ** AREA_EXPONENT;
  return Math.min(MAX_WEIGHT_SCALE, Math.max(MIN_WEIGHT_SCALE, weightScale));
}

function renderOutline({ source, transform }: PlacedStroke, weightScale: number): string {
  const renderPoint = ({ anchor, offset }: AnchoredPoint): string => {
    const [x, y] = transformPoint(anchor, transform);
    return `${Math.round(x + offset[0] * weightScale)} ${Math.round(y + offset[1] * weightScale)}`;
  };
  return getAnchoredOutline(source)
    .map(({ command, points }) => command + points.map(renderPoint).join(' '))
    .join('');
}

/** Applies the transforms of one glyph. Medians scale directly; outlines keep their stroke weight. */
export function renderStrokes(placedStrokes: readonly PlacedStroke[]): Stroke[] {
  return placedStrokes.map((placedStroke) => ({
    kind: placedStroke.source.kind,
    outlinePath: renderOutline(placedStroke, getWeightScale(placedStroke, placedStrokes.length)),
    median: placedStroke.source.median.map((point) => {
      const [x, y] = transformPoint(point, placedStroke.transform);
      return [Math.round(x), Math.round(y)];
    }),
  }));
}
