import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ResourceView } from '../components/Resource';
import { Screen, ScrollColumn } from '../components/Screen';
import { QuestionCountField } from '../features/tests/QuestionCountField';
import { ResumeCard } from '../features/tests/ResumeCard';
import { SourceSelector } from '../features/tests/SourceSelector';
import { StartButton } from '../features/tests/StartButton';
import { useSourceSelection } from '../features/tests/useSourceSelection';
import { useTestPool } from '../features/tests/useTestPool';
import { WordListShortcuts } from '../features/wordLists/WordListShortcuts';
import { useStrings } from '../locales/stringTable';
import { testStrings } from '../locales/tests';

const DEFAULT_QUESTION_COUNT = 10;

export function TestSetupScreen(): ReactNode {
  const strings = useStrings(testStrings);
  const [selection, changeSelection] = useSourceSelection();
  const [count, setCount] = useState(DEFAULT_QUESTION_COUNT);
  const resource = useTestPool(selection);
  return (
    <Screen
      title={strings.title}
      footer={<StartButton pool={resource.status === 'ready' ? resource.value : null} count={count} />}
    >
      <ScrollColumn>
        <ResumeCard />
        <SourceSelector selection={selection} onChange={changeSelection} />
        <View>
          <ResourceView resource={resource}>
            {(pool) => (
              <QuestionCountField sourceType={selection.type} pool={pool} count={count} onChange={setCount} />
            )}
          </ResourceView>
        </View>
        <WordListShortcuts />
      </ScrollColumn>
    </Screen>
  );
}
