import type { Lesson, LessonId } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { Notice } from '../../components/Notice';
import { ResourceView, useResource } from '../../components/Resource';
import { homeStrings } from '../../locales/home';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { useAppDispatch } from '../appState/hooks';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { ListActions } from '../lists/ListActions';
import { useListProgress } from '../lists/useListProgress';
import { setCurrentLesson } from '../profiles/profileThunks';
import { describeLesson } from '../textbook/describeLesson';
import { LessonPickerSheet } from '../textbook/LessonPickerSheet';
import { findNextLessonId, getMainItems } from '../textbook/lessons';
import { useLesson } from '../textbook/useVolume';
import { StudyCard } from './StudyCard';

function NextLessonOffer({ lessonId, hasItems }: { lessonId: LessonId; hasItems: boolean }): ReactNode {
  const strings = useStrings(homeStrings);
  const dispatch = useAppDispatch();
  const library = useCharacterLibrary();
  const resource = useResource(useCallback(() => findNextLessonId(library, lessonId), [library, lessonId]));
  const nextLessonId = resource.status === 'ready' ? resource.value : null;
  return (
    <Notice
      tone={hasItems ? 'success' : 'info'}
      message={hasItems ? strings.lessonFinished : strings.lessonWithoutList}
      action={
        nextLessonId
          ? { label: strings.nextLesson, onPress: () => dispatch(setCurrentLesson(nextLessonId)) }
          : undefined
      }
    />
  );
}

interface LoadedProps {
  lessonId: LessonId;
  lesson: Lesson;
  onChange: () => void;
}

function LoadedLessonCard({ lessonId, lesson, onChange }: LoadedProps): ReactNode {
  const strings = useStrings(homeStrings);
  const textbook = useStrings(textbookStrings);
  const navigation = useNavigation();
  const items = getMainItems(lesson);
  const { isFinished } = useListProgress(items);
  return (
    <StudyCard
      overline={describeLesson(lessonId, lesson, textbook)}
      title={lesson.title}
      changeAction={{ label: strings.changeLesson, onPress: onChange }}
      items={items}
      onShowAll={() => navigation.navigate('Lesson', { lessonId })}
    >
      {isFinished && <NextLessonOffer lessonId={lessonId} hasItems={items.length > 0} />}
      {items.length > 0 && <ListActions items={items} />}
    </StudyCard>
  );
}

export function LessonCard({ lessonId }: { lessonId: LessonId }): ReactNode {
  const dispatch = useAppDispatch();
  const resource = useLesson(lessonId);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ResourceView resource={resource}>
        {(lesson) => (
          <LoadedLessonCard lessonId={lessonId} lesson={lesson} onChange={() => setIsPicking(true)} />
        )}
      </ResourceView>
      {isPicking && (
        <LessonPickerSheet
          onSelect={(nextId) => dispatch(setCurrentLesson(nextId))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
