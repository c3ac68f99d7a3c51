import { getAxis } from './operators';

/** One way to divide a run of strokes between the first operand of an IDS and the rest. */
export interface Arrangement {
  firstIndices: number[];
  secondIndices: number[];
  /** How unusual this writing order is for the operator; it only breaks near ties. */
  orderCost: number;
}

/** The last stroke of these enclosures follows their contents: 国, 区. */
const CLOSING_OPERATORS = '⿴⿷';
/** The contents of these enclosures usually come first: 凶, 这. */
const CONTENTS_FIRST_OPERATORS = '⿶⿺';
const UNUSUAL_ORDER_COST = 0.1;
const UNUSUAL_LINEAR_ORDER_COST = 0.8;

function getOrderCost(operator: string, firstIndices: number[], strokeCount: number): number {
  const isLeading = firstIndices.at(-1) === firstIndices.length - 1;
  if (getAxis({ operator })) return isLeading ? 0 : UNUSUAL_LINEAR_ORDER_COST;

  const isTrailing = firstIndices[0] === strokeCount - firstIndices.length;
  const isClosing =
    firstIndices.at(-1) === strokeCount - 1 && firstIndices.at(-2) === firstIndices.length - 2;
  if (CLOSING_OPERATORS.includes(operator) && isClosing) return 0;
  if (CONTENTS_FIRST_OPERATORS.includes(operator) && isTrailing) return 0;
  if (isLeading) return UNUSUAL_ORDER_COST;
  return isTrailing ? 2 * UNUSUAL_ORDER_COST : 3 * UNUSUAL_ORDER_COST;
}

/** Lists the divisions in which one side is an unbroken run: before, after or inside the other side. */
export function listArrangements(operator: string, strokeCount: number, firstCount: number): Arrangement[] {
  const indices = Array.from({ length: strokeCount }, (_, index) => index);
  const secondCount = strokeCount - firstCount;
  const divisions: [number[], number[]][] = [];
  for (let start = 0; start <= secondCount; start++) {
    divisions.push([indices.slice(start, start + firstCount), indices.toSpliced(start, firstCount)]);
  }
  for (let start = 1; start < firstCount; start++) {
    divisions.push([indices.toSpliced(start, secondCount), indices.slice(start, start + secondCount)]);
  }
  return divisions.map(([firstIndices, secondIndices]) => ({
    firstIndices,
    secondIndices,
    orderCost: getOrderCost(operator, firstIndices, strokeCount),
  }));
}
