import type { Stroke } from '../data';
import { removeTimes, type Point } from '../geometry';
import type { StrokeResult } from '../writing';

export type ModelStrokes = readonly Pick<Stroke, 'median'>[];

export type Polylines = readonly (readonly Point[])[];

/** The ink of every stroke beside its median. */
export interface WrittenCharacter {
  medians: Polylines;
  inks: Polylines;
}

/** Null unless `results` holds accepted ink for each of `strokes`. */
export function getWrittenCharacter(
  strokes: ModelStrokes,
  results: readonly StrokeResult[],
): WrittenCharacter | null {
  const inks = results.map((result) => removeTimes(result.points)).filter((ink) => ink.length > 0);
  return inks.length === strokes.length ? { medians: strokes.map((stroke) => stroke.median), inks } : null;
}
