export { describeProportions, type Proportions } from './proportions';
export { PASSING_SCORE, scoreAttempt } from './scores';
export { findStructureRemarks, type StructureRemark } from './structureRemarks';
