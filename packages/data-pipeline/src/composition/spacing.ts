import { BOX_SIZE, type Point } from '@inkgrid/core';

import { getAxis } from '../decomposition';
import type { PlacedStroke } from '../glyphs/placedStroke';
import { createTransform } from '../glyphs/transform';
import { getCenter, getStrokesBox, transformStrokes } from './boxes';
import { countContacts } from './overlap';
import type { PlacedComponent } from './planning';
import { isEnclosure } from './position';

/** Room between a median and the edge of the box for the outline around it. */
const BOX_MARGIN = 30;
const SEPARATION_SCALE = 0.965;
const MAX_SEPARATION_STEP_COUNT = 3;

/** Shrinks `strokes` towards the centre of the box, on each axis on which they reach its margin. */
export function keepInsideBox(strokes: readonly PlacedStroke[]): PlacedStroke[] {
  const { left, top, right, bottom } = getStrokesBox(strokes);
  const middle = BOX_SIZE / 2;
  const getScale = (start: number, end: number): number =>
    Math.min(1, (middle - BOX_MARGIN) / Math.max(middle - start, end - middle));
  const center: Point = [middle, middle];
  return transformStrokes(
    strokes,
    createTransform(getScale(left, right), getScale(top, bottom), center, center),
  );
}

/** Shrinks a part of a row or column away from its neighbours, and enclosed contents towards their centre. */
function shrinkComponent(component: PlacedComponent, glyphCenter: Point): PlacedComponent {
  const { position, strokes } = component;
  if (isEnclosure(position)) return component;
  const box = getStrokesBox(strokes);
  const [x, y] = getCenter(box);
  const isRow = getAxis(position) === 'horizontal';
  const isColumn = getAxis(position) === 'vertical';
  const anchor: Point = [
    isRow ? (x < glyphCenter[0] ? box.left : box.right) : x,
    isColumn ? (y < glyphCenter[1] ? box.top : box.bottom) : y,
  ];
  const transform = createTransform(
    isColumn ? 1 : SEPARATION_SCALE,
    isRow ? 1 : SEPARATION_SCALE,
    anchor,
    anchor,
  );
  return { ...component, strokes: transformStrokes(strokes, transform) };
}

/** Opens a gap between components that touch. It stands in for the fit where there is no guide. */
export function separateComponents(components: readonly PlacedComponent[]): readonly PlacedComponent[] {
  const glyphCenter = getCenter(getStrokesBox(components.flatMap(({ strokes }) => strokes)));
  let separated = components;
  for (let step = 0; step < MAX_SEPARATION_STEP_COUNT && countContacts(separated) > 0; step++) {
    separated = separated.map((component) => shrinkComponent(component, glyphCenter));
  }
  return separated;
}
