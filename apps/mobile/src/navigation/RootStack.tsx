import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';
import { useAppSelector } from '../features/appState/hooks';
import { selectActiveProfileId } from '../features/profiles/profilesSlice';
import { AboutScreen } from '../screens/AboutScreen';
import { AttemptScreen } from '../screens/AttemptScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CharacterScreen } from '../screens/CharacterScreen';
import { CharacterHistoryScreen } from '../screens/CharacterHistoryScreen';
import { DictationScreen } from '../screens/DictationScreen';
import { FirstRunScreen } from '../screens/FirstRunScreen';
import { LessonScreen } from '../screens/LessonScreen';
import { LevelListsScreen } from '../screens/LevelListsScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { ProfileEditorScreen } from '../screens/ProfileEditorScreen';
import { SavedSheetsScreen } from '../screens/SavedSheetsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SheetBuilderScreen } from '../screens/SheetBuilderScreen';
import { SheetPreviewScreen } from '../screens/SheetPreviewScreen';
import { TestScreen } from '../screens/TestScreen';
import { TestResultScreen } from '../screens/TestResultScreen';
import { TestSetupScreen } from '../screens/TestSetupScreen';
import { WordListScreen } from '../screens/WordListScreen';
import { WordListEditorScreen } from '../screens/WordListEditorScreen';
import { WordListsScreen } from '../screens/WordListsScreen';
import { Tabs } from './Tabs';

/** Swipe-back would take a stroke that starts near the edge. */
const WRITING_OPTIONS = { gestureEnabled: false };

/** Android's own threshold: from version 16 it ignores an orientation lock on a screen this wide. */
const MIN_ROTATING_SCREEN_SIDE = 600;

/** Holds a phone in portrait and lets a tablet rotate, which Android's manifest cannot express. */
function getOrientation(): 'portrait_up' | undefined {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_ROTATING_SCREEN_SIDE ? 'portrait_up' : undefined;
}

function useHasProfile(): boolean {
  return useAppSelector(selectActiveProfileId) !== null;
}

function useHasNoProfile(): boolean {
  return !useHasProfile();
}

/** Each screen's props declare its route parameters, from which `useNavigation` takes its types. */
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, orientation: getOrientation() },
  groups: {
    firstRun: { if: useHasNoProfile, screens: { FirstRun: FirstRunScreen } },
    main: {
      if: useHasProfile,
      screens: {
        Tabs,
        Search: SearchScreen,
        Character: CharacterScreen,
        Practice: { screen: PracticeScreen, options: WRITING_OPTIONS },
        Dictation: { screen: DictationScreen, options: WRITING_OPTIONS },
        Lesson: LessonScreen,
        LevelLists: LevelListsScreen,
        TestSetup: TestSetupScreen,
        Test: { screen: TestScreen, options: WRITING_OPTIONS },
        TestResult: TestResultScreen,
        WordLists: WordListsScreen,
        WordList: WordListScreen,
        WordListEditor: WordListEditorScreen,
        CharacterHistory: CharacterHistoryScreen,
        Attempt: AttemptScreen,
        SheetBuilder: SheetBuilderScreen,
        SheetPreview: SheetPreviewScreen,
        SavedSheets: SavedSheetsScreen,
        Settings: SettingsScreen,
        ProfileEditor: ProfileEditorScreen,
        About: AboutScreen,
      },
    },
    // A new phone restores a backup before it has a profile.
    always: { screens: { Backup: BackupScreen } },
  },
});

export const Navigation = createStaticNavigation(RootStack);

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface RootNavigator extends RootStackType {}
}
