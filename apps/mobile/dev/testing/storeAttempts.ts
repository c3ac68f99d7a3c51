import { completeAttempt, startAttempt } from '../../src/features/history/attemptThunks';
import { createAttemptResult } from './headlessApp';

/** Stores a completed attempt for each character of `codes`, as history for a screen to show. */
export async function storeAttempts(dispatch, codes, { kind = 'practice', ...result } = {}) {
  for (const code of codes) {
    await dispatch(
      completeAttempt(dispatch(startAttempt({ code, kind, grid: 'mi' })), createAttemptResult(result)),
    );
  }
}
