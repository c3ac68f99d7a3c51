import { getDirection } from '../geometry';
import type { Comparison } from './comparison';
import { getOffset, type PositionFault } from './positionRules';
import { LAST_SAMPLE } from './strokeShape';
import { createRejection, type Rejection, type RejectionDetail } from './verdict';

/** An end that is off is described as a length when the length differs by this fraction of the model's... */
const MIN_LENGTH_DEVIATION = 0.25;
/** ...and the difference accounts for this fraction of the end's error. */
const MIN_EXPLAINED_FRACTION = 0.75;

/** These concern the rest of the stroke, so a wrong start is the first thing to fix. */
const DETAILS_AFTER_START: ReadonlySet<RejectionDetail['type']> = new Set([
  'missingHook',
  'extraHook',
  'missingTurn',
  'extraTurn',
  'offPath',
]);

function describeEnd({ ink, model }: Comparison, end: 'start' | 'end'): RejectionDetail {
  const sampleIndex = end === 'start' ? 0 : LAST_SAMPLE;
  const [x, y] = getOffset(model.samples[sampleIndex], ink.samples[sampleIndex]);
  const excessLength = ink.length - model.length;
  const minDifference = Math.max(
    MIN_LENGTH_DEVIATION * model.length,
    MIN_EXPLAINED_FRACTION * Math.hypot(x, y),
  );
  if (Math.abs(excessLength) >= minDifference) return { type: excessLength > 0 ? 'tooLong' : 'tooShort' };
  return { type: end === 'start' ? 'startOffset' : 'endOffset', direction: getDirection(x, y) };
}

/** The reason follows the specification's precedence. The detail is `otherFault`'s where that is the cause. */
export function explainPositionFault(
  comparison: Comparison,
  positionFault: PositionFault,
  otherFault: Rejection | null,
): Rejection {
  if (positionFault === 'path') return otherFault ?? createRejection('path', { type: 'offPath' });
  const isCause = otherFault && (positionFault === 'end' || !DETAILS_AFTER_START.has(otherFault.detail.type));
  return createRejection(positionFault, isCause ? otherFault.detail : describeEnd(comparison, positionFault));
}
