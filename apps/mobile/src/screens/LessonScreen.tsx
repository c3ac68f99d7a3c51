import type { LessonId } from '@inkgrid/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ResourceView } from '../components/Resource';
import { Screen } from '../components/Screen';
import { LessonView } from '../features/textbook/LessonView';
import { useLesson } from '../features/textbook/useVolume';
import { useStrings } from '../locales/stringTable';
import { textbookStrings } from '../locales/textbook';

export function LessonScreen({ route }: StaticScreenProps<{ lessonId: LessonId }>): ReactNode {
  const strings = useStrings(textbookStrings);
  const { lessonId } = route.params;
  const resource = useLesson(lessonId);
  if (resource.status === 'ready') return <LessonView lessonId={lessonId} lesson={resource.value} />;
  return (
    <Screen title={strings.title}>
      <ResourceView resource={resource}>{() => null}</ResourceView>
    </Screen>
  );
}
