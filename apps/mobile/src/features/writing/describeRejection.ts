import type { RejectionDetail } from '@inkgrid/core';
import type { feedbackStrings } from '../../locales/feedback';

/** The teacher's sentence for `detail`. `expectedName` is the name of the stroke that was due. */
export function describeRejection(
  detail: RejectionDetail,
  expectedName: string,
  strings: typeof feedbackStrings.zh,
): string {
  if (detail.type === 'wrongDirection') return strings.wrongDirection(detail.expectedDirection);
  if (detail.type === 'laterStroke') return strings.laterStroke(detail.writtenStrokeIndex + 1, expectedName);
  if ('otherStrokeIndex' in detail) return strings[detail.type](detail.otherStrokeIndex + 1);
  if ('direction' in detail) return strings[detail.type](detail.direction);
  return strings[detail.type];
}
