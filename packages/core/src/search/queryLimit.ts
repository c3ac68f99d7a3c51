import { countCharacters } from '../text';

/** In user-perceived characters. */
export const MAX_QUERY_LENGTH = 200;
/** Longer than any emoji sequence, so that a huge paste is refused without being scanned. */
const MAX_UNITS_PER_CHARACTER = 16;

export function isQueryTooLong(query: string): boolean {
  if (query.length <= MAX_QUERY_LENGTH) return false;
  return (
    query.length > MAX_QUERY_LENGTH * MAX_UNITS_PER_CHARACTER || countCharacters(query) > MAX_QUERY_LENGTH
  );
}

export class QueryTooLongError extends RangeError {
  override name = 'QueryTooLongError';

  constructor() {
    super(`query has more than MAX_QUERY_LENGTH ${MAX_QUERY_LENGTH} characters`);
  }
}
