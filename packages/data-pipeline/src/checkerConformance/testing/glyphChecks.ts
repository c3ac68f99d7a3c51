import { checkStroke, type CheckInput, type Point, type Stroke } from '@inkgrid/core';

import { createCheckInput } from '@inkgrid/core/testing';
import { openBuiltLibrary } from '../../assets/builtAssets';

export const library = openBuiltLibrary();

export async function loadStrokes(code: string): Promise<readonly Stroke[]> {
  const strokes = (await library.loadCharacter(code))?.glyph?.strokes;
  if (!strokes) throw new Error(`${code} has no stroke data`);
  return strokes;
}

export async function loadMedians(code: string) {
  return (await loadStrokes(code)).map((stroke) => stroke.median);
}

export function checkInk(
  medians: CheckInput['medians'],
  strokeIndex: number,
  points: readonly Point[],
  fields: Partial<CheckInput> = {},
) {
  return checkStroke(createCheckInput({ medians, strokeIndex, points, ...fields }));
}
