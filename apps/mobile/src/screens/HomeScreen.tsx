import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, ScrollColumn } from '../components/Screen';
import { SearchButton } from '../components/SearchField';
import { useAppSelector } from '../features/appState/hooks';
import { Greeting } from '../features/home/Greeting';
import { LessonCard } from '../features/home/LessonCard';
import { LevelCard } from '../features/home/LevelCard';
import { ReviewCard } from '../features/home/ReviewCard';
import { Shortcuts } from '../features/home/Shortcuts';
import { selectCurrentLesson } from '../features/profiles/profilesSlice';
import { ProfileSwitcher } from '../features/profiles/ProfileSwitcher';
import { ResumeCard } from '../features/tests/ResumeCard';
import { homeStrings } from '../locales/home';
import { useStrings } from '../locales/stringTable';

export function HomeScreen(): ReactNode {
  const strings = useStrings(homeStrings);
  const navigation = useNavigation();
  const lessonId = useAppSelector(selectCurrentLesson);
  return (
    <Screen>
      <ScrollColumn>
        <Greeting trailing={<ProfileSwitcher />} />
        <SearchButton label={strings.search} onPress={() => navigation.navigate('Search')} />
        <ResumeCard />
        {lessonId ? <LessonCard lessonId={lessonId} /> : <LevelCard />}
        <ReviewCard />
        <Shortcuts />
      </ScrollColumn>
    </Screen>
  );
}
