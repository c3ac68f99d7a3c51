export type OutlineCommand = 'M' | 'L' | 'Q' | 'C' | 'Z';

export interface OutlineSegment {
  command: OutlineCommand;
  /** Absolute x, y pairs: the control points, then the end point. Empty for `Z`. */
  coordinates: number[];
}

const SEGMENT = /[MLQCZ][^MLQCZ]*/gi;
const NUMBER = /-?[\d.]+/g;

/** Parses a stroke's `outlinePath`: absolute or relative M, L, Q, C and Z, with a command letter on each segment. */
export function parseOutlinePath(outlinePath: string): OutlineSegment[] {
  let [x, y, startX, startY] = [0, 0, 0, 0];
  return (outlinePath.match(SEGMENT) ?? []).map((text) => {
    const command = text[0].toUpperCase() as OutlineCommand;
    const coordinates = text.match(NUMBER)?.map(Number) ?? [];
    if (command !== text[0]) {
      for (let index = 0; index < coordinates.length; index += 2) {
        coordinates[index] += x;
        coordinates[index + 1] += y;
      }
    }
    x = command === 'Z' ? startX : coordinates[coordinates.length - 2];
    y = command === 'Z' ? startY : coordinates[coordinates.length - 1];
    if (command === 'M') [startX, startY] = coordinates;
    return { command, coordinates };
  });
}
