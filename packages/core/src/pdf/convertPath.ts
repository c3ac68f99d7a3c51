import { parseOutlinePath } from '../data';

const PATH_OPERATORS = { M: 'm', L: 'l', Q: 'c', C: 'c', Z: 'h' };

/** PDF has no quadratic curve, so this gives the equal cubic, with control points rounded to whole units. */
function convertQuadratic(
  startX: number,
  startY: number,
  [controlX, controlY, endX, endY]: number[],
): number[] {
  return [
    Math.round((startX + 2 * controlX) / 3),
    Math.round((startY + 2 * controlY) / 3),
    Math.round((endX + 2 * controlX) / 3),
    Math.round((endY + 2 * controlY) / 3),
    endX,
    endY,
  ];
}

/** Converts an SVG path to PDF path construction operators. */
export function convertPath(svgPath: string): string {
  let operators = '';
  let previousCoordinates: number[] = [];
  for (const { command, coordinates } of parseOutlinePath(svgPath)) {
    const lastIndex = previousCoordinates.length - 1;
    const operands =
      command === 'Q'
        ? convertQuadratic(previousCoordinates[lastIndex - 1], previousCoordinates[lastIndex], coordinates)
        : coordinates;
    operators += `${operands.join(' ')} ${PATH_OPERATORS[command]} `;
    previousCoordinates = coordinates;
  }
  return operators;
}
