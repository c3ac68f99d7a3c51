import { createTable } from '../../store/table';
import { startedAttemptSchema } from './attempt';

/** The attempts in progress. Those that a launch finds here are recorded as abandoned. */
export const startedAttemptsTable = createTable({
  name: 'startedAttempts',
  rowSchema: startedAttemptSchema,
  maxPageLength: 2000,
  getRowId: (attempt) => attempt.id,
});
