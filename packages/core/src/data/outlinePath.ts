export type OutlineCommand = 'M' | 'L' | 'Q' | 'C' | 'Z';

export interface OutlineSegment {
  command: OutlineCommand;
  /** Absolute x, y pairs: the control points, then the end point. Empty for `Z`. */
  coordinates: number[];
}

const COMMAND_RUN = /[MLQCZ][^MLQCZ]*/gi;
const NUMBER = /-?[\d.]+/g;
const COORDINATE_COUNTS: Record<OutlineCommand, number> = { M: 2, L: 2, Q: 4, C: 6, Z: 0 };

/** Parses numbers as SVG writes them: separated by a space, or by the minus sign alone. */
export function parseNumbers(text: string): number[] {
  return text.match(NUMBER)?.map(Number) ?? [];
}

/** Parses a stroke's `outlinePath`: absolute or relative M, L, Q, C and Z. A repeated L, Q or C may omit its letter. */
export function parseOutlinePath(outlinePath: string): OutlineSegment[] {
  const segments: OutlineSegment[] = [];
  let [x, y, startX, startY] = [0, 0, 0, 0];
  for (const run of outlinePath.match(COMMAND_RUN) ?? []) {
    const command = run[0].toUpperCase() as OutlineCommand;
    const isRelative = command !== run[0];
    const numbers = parseNumbers(run);
    const count = COORDINATE_COUNTS[command];
    if (command === 'Z') {
      segments.push({ command, coordinates: [] });
      [x, y] = [startX, startY];
      continue;
    }
    for (let offset = 0; offset < numbers.length; offset += count) {
      const coordinates = numbers.slice(offset, offset + count);
      for (let index = 0; isRelative && index < count; index += 2) {
        coordinates[index] += x;
        coordinates[index + 1] += y;
      }
      segments.push({ command, coordinates });
      x = coordinates[count - 2];
      y = coordinates[count - 1];
    }
    if (command === 'M') [startX, startY] = [x, y];
  }
  return segments;
}
