import { useCallback, useState } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { useAppDispatch } from '../appState/hooks';
import type { Attempt } from '../history/attempt';
import { type AttemptPage, loadCharacterAttempts } from '../history/historyQueries';

export interface CharacterAttempts {
  /** Newest first. */
  attempts: readonly Attempt[];
  loadMore: () => void;
}

/** Reads the completed attempts at `code` a page at a time. */
export function useCharacterAttempts(code: string): Resource<CharacterAttempts> {
  const dispatch = useAppDispatch();
  const firstPage = useResource(useCallback(() => dispatch(loadCharacterAttempts(code)), [dispatch, code]));
  const [laterPages, setLaterPages] = useState<readonly AttemptPage[]>([]);
  if (firstPage.status !== 'ready') return firstPage;

  const pages = [firstPage.value, ...laterPages];
  const { nextCursor } = pages[pages.length - 1];

  async function loadMore(): Promise<void> {
    if (nextCursor === null) return;
    const page = await dispatch(loadCharacterAttempts(code, nextCursor));
    // A repeated request for the same page appends it once.
    setLaterPages((current) => (current === laterPages ? [...current, page] : current));
  }

  return { status: 'ready', value: { attempts: pages.flatMap((page) => page.attempts), loadMore } };
}
