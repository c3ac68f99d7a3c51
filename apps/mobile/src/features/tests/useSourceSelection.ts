import { useState } from 'react';
import { useAppSelector } from '../appState/hooks';
import { selectCurrentLesson } from '../profiles/profilesSlice';
import { useSettings } from '../settings/useSettings';
import { selectWordLists } from '../wordLists/wordListsSlice';
import type { SourceSelection } from './useTestPool';

/** Starts from what Home shows. A selected list is looked up again, since it can be edited or deleted. */
export function useSourceSelection(): [SourceSelection, (changes: Partial<SourceSelection>) => void] {
  const currentLessonId = useAppSelector(selectCurrentLesson);
  const wordLists = useAppSelector(selectWordLists);
  const { homeLevelId } = useSettings();
  const [selection, setSelection] = useState<SourceSelection>({
    type: currentLessonId ? 'lesson' : 'level',
    lessonId: currentLessonId,
    levelId: homeLevelId,
    wordList: undefined,
  });
  const wordList = wordLists.find(({ id }) => id === selection.wordList?.id) ?? wordLists.at(0);
  return [{ ...selection, wordList }, (changes) => setSelection((previous) => ({ ...previous, ...changes }))];
}
