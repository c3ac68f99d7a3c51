import type { RejectionReason } from '../checking';
import type { TimedPoint } from '../geometry';

export type FailReason = RejectionReason | 'none';

export interface StrokeResult {
  index: number;
  /** The number of checked tries, the accepted one included. */
  tries: number;
  /** Whether the first try was accepted. */
  ok: boolean;
  /** The reason of the first miss. */
  failReason: FailReason;
  /** The accepted ink; empty when the attempt ended before this stroke was accepted. */
  points: readonly TimedPoint[];
}
