import type { CompassDirection, Direction } from '../geometry';

export type RejectionReason = 'start' | 'path' | 'end' | 'order';

/** How a stroke must relate to an earlier one; these relations tell look-alike characters apart. */
export type StrokeRelation =
  'mustCross' | 'mustNotCross' | 'mustTouch' | 'mustLeaveGap' | 'mustBeLonger' | 'mustBeShorter';

/** A `direction` is where the ink lies relative to the model: `up` means too high. Indices count from 0. */
export type RejectionDetail =
  /** `expectedDirection` is the direction in which the model stroke sets off. */
  | { type: 'wrongDirection'; expectedDirection: CompassDirection }
  | { type: 'startOffset'; direction: Direction }
  | { type: 'endOffset'; direction: Direction }
  /** The right shape, which lenient placement would accept. Only standard placement reports it. */
  | { type: 'misplaced'; direction: Direction }
  | { type: 'tooShort' }
  | { type: 'tooLong' }
  | { type: 'missingHook' }
  | { type: 'extraHook' }
  | { type: 'missingTurn' }
  | { type: 'extraTurn' }
  | { type: 'offPath' }
  | { type: 'scribble' }
  /** The ink is stroke `writtenStrokeIndex`, which comes later. The only detail of reason `order`. */
  | { type: 'laterStroke'; writtenStrokeIndex: number }
  /** `otherStrokeIndex` is always a stroke that is already written. */
  | { type: StrokeRelation; otherStrokeIndex: number };

export interface Rejection {
  status: 'rejected';
  reason: RejectionReason;
  detail: RejectionDetail;
}

export type StrokeVerdict = { status: 'accepted' | 'ignored' } | Rejection;

export function createRejection(reason: RejectionReason, detail: RejectionDetail): Rejection {
  return { status: 'rejected', reason, detail };
}
