import type { Point } from '../../geometry';
import type { CheckInput } from '../checkInput';

/** Reads "x,y x,y ..." as points. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return [x, y];
  });
}

export function movePoints(points: readonly Point[], offsetX: number, offsetY: number): Point[] {
  return points.map(([x, y]) => [x + offsetX, y + offsetY]);
}

/** The first stroke on mi with standard placement, after exact earlier strokes, unless `fields` differ. */
export function createCheckInput(
  fields: Pick<CheckInput, 'medians' | 'points'> & Partial<CheckInput>,
): CheckInput {
  const strokeIndex = fields.strokeIndex ?? 0;
  const acceptedStrokes = fields.medians.slice(0, strokeIndex);
  return { strokeIndex, acceptedStrokes, grid: 'mi', placement: 'standard', ...fields };
}
