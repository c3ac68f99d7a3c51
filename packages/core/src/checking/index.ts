export { checkStroke, type CheckInput, type Placement } from './checkStroke';
export type { Rejection, RejectionDetail, RejectionReason, StrokeRelation, StrokeVerdict } from './verdict';
