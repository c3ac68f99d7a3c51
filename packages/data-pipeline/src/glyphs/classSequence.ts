import { type Stroke, STROKE_KINDS } from '@inkgrid/core';

/** One class digit for each stroke, as the national standard lists them: 木 is `1234`. */
export function getClassSequence(strokes: readonly Stroke[]): string {
  return strokes.map(({ kind }) => STROKE_KINDS[kind].strokeClass).join('');
}
