export type { CheckInput, Placement } from './checkInput';
export { checkStroke } from './checkStroke';
export type { Rejection, RejectionDetail, RejectionReason, StrokeVerdict } from './verdict';
