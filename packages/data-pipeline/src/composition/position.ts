import { getAxis, OVERLAY_OPERATOR } from '../decomposition';

/** Where a component stands in a character, which decides its form: 土 ends in 提 on the left. */
export interface Position {
  /** The operator of the enclosing split; empty for a whole character. */
  operator: string;
  partIndex: number;
  /** Another component stands to its right, in this split or an outer one. */
  isLeft: boolean;
  /** It belongs to a split whose parts cross each other. */
  isOverlaid: boolean;
}

export const WHOLE_CHARACTER: Position = { operator: '', partIndex: 0, isLeft: false, isOverlaid: false };

const ENCLOSURE_CHANGE_COST = 0.6;
const SIDE_CHANGE_COST = 0.45;
const POSITION_CHANGE_COST = 0.15;

export function isEnclosure({ operator, partIndex }: Position): boolean {
  return partIndex === 0 && operator !== '' && getAxis({ operator }) === undefined;
}

export function getPartPosition(
  parent: Position,
  operator: string,
  partIndex: number,
  partCount: number,
): Position {
  return {
    operator,
    partIndex,
    isLeft: parent.isLeft || (getAxis({ operator }) === 'horizontal' && partIndex < partCount - 1),
    isOverlaid: parent.isOverlaid || operator === OVERLAY_OPERATOR,
  };
}

/** The cost of using a component drawn for position `from` at position `to`. */
export function calculatePositionCost(from: Position, to: Position): number {
  const sideCost = from.isLeft === to.isLeft ? 0 : SIDE_CHANGE_COST;
  if (from.operator === to.operator && from.partIndex === to.partIndex) return sideCost;
  return sideCost + (isEnclosure(from) || isEnclosure(to) ? ENCLOSURE_CHANGE_COST : POSITION_CHANGE_COST);
}
