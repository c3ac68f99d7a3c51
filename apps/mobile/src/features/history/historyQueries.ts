import type { AppThunk } from '../appState/appThunk';
import { getHistoryId } from '../profiles/profileSchema';
import { requireActiveProfile } from '../profiles/profilesSlice';
import { decodeAttempt, type Attempt } from './attempt';
import { getLogPageIndex, readLogPage } from './attemptLog';
import { selectCharacterTotals } from './historySelectors';

/** A result may have more, because it ends with a whole page of the log. */
const MIN_RESULT_COUNT = 20;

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
    const historyId = getHistoryId(requireActiveProfile(getState()));
    const result = await readLogPage(storage, historyId, getLogPageIndex(attemptNumber));
    const record = result.status === 'ok' && result.data.find(({ number }) => number === attemptNumber);
    return record ? decodeAttempt(record) : null;
  };
}

/** The next completed attempts of `code`, newest first. It reads only the log pages that hold them. */
export function loadCharacterAttempts(code: string, cursor?: AttemptCursor): AppThunk<Promise<AttemptPage>> {
  return async (_dispatch, getState, { storage, runHistoryTask }) => {
    const historyId = getHistoryId(requireActiveProfile(getState()));
    let numbers =
      cursor ?? (await runHistoryTask(() => selectCharacterTotals(getState())[code]?.latestNumbers ?? []));
    const attempts: Attempt[] = [];
    while (numbers.length > 0 && attempts.length < MIN_RESULT_COUNT) {
      const pageIndex = getLogPageIndex(Math.max(...numbers));
      const result = await readLogPage(storage, historyId, pageIndex);
      const records = (result.status === 'ok' ? result.data : []).filter(
        (record) => record.code === code && record.state === 'completed',
      );
      attempts.push(...records.map(decodeAttempt).reverse());
      const linkedNumbers = new Set([...numbers, ...records.flatMap((record) => record.previousNumbers)]);
      numbers = [...linkedNumbers].filter((number) => getLogPageIndex(number) < pageIndex);
    }
    return { attempts, nextCursor: numbers.length > 0 ? numbers : null };
  };
}
