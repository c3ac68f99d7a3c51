import {
  type CharacterLibrary,
  GRADE_COUNTS,
  type Lesson,
  type LessonId,
  type ListItem,
  type ListType,
  listWordItems,
  type VolumeId,
} from '@inkgrid/core';

const LIST_TYPES: readonly ListType[] = ['writing', 'recognition', 'words'];

export function getLessonItems(lesson: Lesson, listType: ListType): readonly ListItem[] {
  return listType === 'words' ? lesson.words.flatMap(listWordItems) : lesson[listType];
}

/** The first list that the book has for `lesson`: writing, else recognition, else words. */
export function findMainListType(lesson: Lesson): ListType | undefined {
  return LIST_TYPES.find((listType) => lesson[listType].length > 0);
}

export function getMainItems(lesson: Lesson): readonly ListItem[] {
  return getLessonItems(lesson, findMainListType(lesson) ?? 'writing');
}

export function isSameLesson(first: LessonId, second: LessonId | null): boolean {
  return (['system', 'grade', 'term', 'order'] as const).every((field) => first[field] === second?.[field]);
}

function getNextVolumeId({ system, grade, term }: VolumeId): VolumeId | null {
  if (term === 1) return { system, grade, term: 2 };
  return grade < GRADE_COUNTS[system] ? { system, grade: grade + 1, term: 1 } : null;
}

/** The next lesson that has a list, in this volume or a later one. Null after the last. */
export async function findNextLessonId(
  library: CharacterLibrary,
  lessonId: LessonId,
): Promise<LessonId | null> {
  const { lessons } = await library.loadVolume(lessonId);
  const nextLesson = lessons.find((lesson) => lesson.order > lessonId.order && findMainListType(lesson));
  if (nextLesson) return { ...lessonId, order: nextLesson.order };
  const nextVolumeId = getNextVolumeId(lessonId);
  return nextVolumeId && findNextLessonId(library, { ...nextVolumeId, order: 0 });
}
