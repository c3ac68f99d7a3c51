export { describeProportions, type Proportions } from './proportions';
export { PASSING_SCORE, scoreAttempt, type AttemptScore } from './scores';
export { findStructureRemarks, type StructureRemark } from './structureRemarks';
