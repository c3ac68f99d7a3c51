import {
  type CharacterLibrary,
  type LessonId,
  type LevelId,
  type ListItem,
  removeRepeatedItems,
} from '@inkgrid/core';
import { useCallback } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { useAppSelector } from '../appState/hooks';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { type Favorite, selectFavorites } from '../favorites/favoritesSlice';
import { getMainItems } from '../textbook/lessons';
import type { WordList } from '../wordLists/wordListsSlice';
import { loadWritableItems } from '../wordLists/writableItems';
import type { TestSource } from './testsSlice';

/** The choice under each type of source is kept while another type is selected. */
export interface SourceSelection {
  type: TestSource['type'];
  lessonId: LessonId | null;
  levelId: LevelId;
  wordList: WordList | undefined;
}

/** The distinct characters from which a test is drawn. All of them have stroke data. */
export interface TestPool {
  source: TestSource;
  items: readonly ListItem[];
}

async function loadLessonPool(library: CharacterLibrary, lessonId: LessonId): Promise<TestPool | null> {
  const lesson = (await library.loadVolume(lessonId)).lessons.find(({ order }) => order === lessonId.order);
  if (!lesson) return null;
  return {
    source: { type: 'lesson', lessonId, title: lesson.title },
    items: removeRepeatedItems(getMainItems(lesson)),
  };
}

async function loadWordListPool(
  library: CharacterLibrary,
  { id, title, words }: WordList,
): Promise<TestPool> {
  return {
    source: { type: 'wordList', wordListId: id, title },
    items: await loadWritableItems(library, words),
  };
}

async function loadPool(
  library: CharacterLibrary,
  { type, lessonId, levelId, wordList }: SourceSelection,
  favorites: readonly Favorite[],
): Promise<TestPool | null> {
  switch (type) {
    case 'lesson':
      return lessonId && loadLessonPool(library, lessonId);
    case 'favorites':
      return {
        source: { type },
        items: favorites.map(({ code, reading, word }) => ({ code, reading, word })),
      };
    case 'level':
      return {
        source: { type, levelId },
        items: (await library.loadLevelList(levelId)).map((code) => ({ code })),
      };
    case 'wordList':
      return wordList ? loadWordListPool(library, wordList) : null;
  }
}

/** The value is null while the selected type has no lesson or list to draw from. */
export function useTestPool({
  type,
  lessonId,
  levelId,
  wordList,
}: SourceSelection): Resource<TestPool | null> {
  const library = useCharacterLibrary();
  const favorites = useAppSelector(selectFavorites);
  return useResource(
    useCallback(
      () => loadPool(library, { type, lessonId, levelId, wordList }, favorites),
      [library, type, lessonId, levelId, wordList, favorites],
    ),
  );
}
