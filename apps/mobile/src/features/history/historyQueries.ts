import type { AppThunk } from '../appState/appThunk';
import { getHistoryId } from '../profiles/profileSchema';
import { requireActiveProfile } from '../profiles/profilesSlice';
import { decodeAttempt, type Attempt } from './attempt';
import { readAttemptRecord } from './attemptLog';
import { selectCharacterTotals } from './historySelectors';

const PAGE_SIZE = 20;

/** The numbers of the attempts to read next. */
export type AttemptCursor = readonly number[];

export interface AttemptPage {
  attempts: Attempt[];
  /** Null on the last page. */
  nextCursor: AttemptCursor | null;
}

/** Resolves to null when the record is absent or unreadable; `storageHealth` reports the latter. */
export function loadAttempt(attemptNumber: number): AppThunk<Promise<Attempt | null>> {
  return async (_dispatch, getState, { storage }) => {
    const result = await readAttemptRecord(
      storage,
      getHistoryId(requireActiveProfile(getState())),
      attemptNumber,
    );
    return result.status === 'ok' ? decodeAttempt(result.data) : null;
  };
}

/** One page of the completed attempts of `code`, newest first. It reads only the records that it returns. */
export function loadCharacterAttempts(code: string, cursor?: AttemptCursor): AppThunk<Promise<AttemptPage>> {
  return async (_dispatch, getState, { storage, runHistoryTask }) => {
    const historyId = getHistoryId(requireActiveProfile(getState()));
    let numbers =
      cursor ?? (await runHistoryTask(() => selectCharacterTotals(getState())[code]?.latestNumbers ?? []));
    const attempts: Attempt[] = [];
    while (numbers.length > 0 && attempts.length < PAGE_SIZE) {
      const attemptNumber = Math.max(...numbers);
      const result = await readAttemptRecord(storage, historyId, attemptNumber);
      const linkedNumbers = result.status === 'ok' ? result.data.previousNumbers : [];
      numbers = [...new Set([...numbers, ...linkedNumbers])].filter((number) => number < attemptNumber);
      if (result.status === 'ok') attempts.push(decodeAttempt(result.data));
    }
    return { attempts, nextCursor: numbers.length > 0 ? numbers : null };
  };
}
