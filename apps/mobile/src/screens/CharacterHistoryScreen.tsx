import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../components/Button';
import { Screen } from '../components/Screen';
import { useAppSelector } from '../features/appState/hooks';
import { selectCharacterTotals } from '../features/history/historySelectors';
import { AttemptList } from '../features/progress/AttemptList';
import { commonStrings } from '../locales/common';
import { progressStrings } from '../locales/progress';
import { useStrings } from '../locales/stringTable';

export function CharacterHistoryScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const strings = useStrings(progressStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const { code } = route.params;
  const attemptCount = useAppSelector((state) => selectCharacterTotals(state)[code]?.attemptCount);
  const position = { items: [{ code }], index: 0 };
  return (
    <Screen
      title={strings.historyTitle(code)}
      footer={
        <ButtonRow>
          <Button
            icon={PenLine}
            label={common.practise}
            onPress={() => navigation.navigate('Practice', position)}
          />
          <Button
            variant="secondary"
            icon={Play}
            label={strings.viewCharacter}
            onPress={() => navigation.navigate('Character', position)}
          />
        </ButtonRow>
      }
    >
      {/* A new attempt reads the list again. */}
      <AttemptList key={attemptCount} code={code} />
    </Screen>
  );
}
