import type { Lesson, VolumeId } from '@inkgrid/core';
import type { textbookStrings } from '../../locales/textbook';

/** Where a lesson stands: `Grade 2, term 1 · Lesson 1`. */
export function describeLesson(
  volumeId: VolumeId,
  lesson: Lesson,
  strings: typeof textbookStrings.zh,
): string {
  return [strings.volumeName(volumeId), strings.lessonNumber(lesson)].filter(Boolean).join(' · ');
}
