import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, ScrollColumn } from '../components/Screen';
import { LessonBrowser } from '../features/textbook/LessonBrowser';
import { useStrings } from '../locales/stringTable';
import { textbookStrings } from '../locales/textbook';

export function TextbookScreen(): ReactNode {
  const strings = useStrings(textbookStrings);
  const navigation = useNavigation();
  return (
    <Screen title={strings.title}>
      <ScrollColumn>
        <LessonBrowser onSelect={(lessonId) => navigation.navigate('Lesson', { lessonId })} />
      </ScrollColumn>
    </Screen>
  );
}
