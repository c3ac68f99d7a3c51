import { checkStroke, type CheckInput, type Point, type Stroke } from '@inkgrid/core';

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

/** Checks on mi with standard placement, after exact earlier strokes, unless `fields` differ. */
export function checkInk(
  medians: CheckInput['medians'],
  strokeIndex: number,
  points: readonly Point[],
  fields: Partial<CheckInput> = {},
) {
  const acceptedStrokes = medians.slice(0, strokeIndex);
  return checkStroke({
    medians,
    strokeIndex,
    points,
    acceptedStrokes,
    grid: 'mi',
    placement: 'standard',
    ...fields,
  });
}
