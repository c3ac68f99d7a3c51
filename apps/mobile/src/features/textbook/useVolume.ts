import type { Lesson, LessonId, Volume, VolumeId } from '@inkgrid/core';
import { useCallback } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';

export function useVolume({ system, grade, term }: VolumeId): Resource<Volume> {
  const library = useCharacterLibrary();
  return useResource(
    useCallback(() => library.loadVolume({ system, grade, term }), [library, system, grade, term]),
  );
}

/** A stored `order` that a newer edition lacks gives the volume's first lesson. */
export function useLesson(lessonId: LessonId): Resource<Lesson> {
  const volume = useVolume(lessonId);
  if (volume.status !== 'ready') return volume;
  const { lessons } = volume.value;
  return { status: 'ready', value: lessons.find(({ order }) => order === lessonId.order) ?? lessons[0] };
}
