export { countDaysUntilReview, isReviewDue, recordReviewPass } from './reviewSchedule';
