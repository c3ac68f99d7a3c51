import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/Progress';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { DiscardTestDialog } from './DiscardTestDialog';
import { findNextItemIndex, selectRunningTest } from './testsSlice';
import { discardRunningTest } from './testThunks';
import { useTestSourceName } from './useTestSourceName';

/** Offers to resume or discard the interrupted test, if there is one. */
export function ResumeCard(): ReactNode {
  const strings = useStrings(testStrings);
  const getSourceName = useTestSourceName();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const test = useAppSelector(selectRunningTest);
  if (!test) return null;
  const answeredCount = findNextItemIndex(test);
  const progressLabel = strings.answeredCount(answeredCount, test.items.length);
  return (
    <Section title={strings.unfinishedTitle}>
      <Card>
        <Text preset="title" numberOfLines={2}>
          {getSourceName(test.source)}
        </Text>
        <ProgressBar label={progressLabel} fraction={answeredCount / test.items.length} />
        <Text preset="caption" color="secondaryText" aria-hidden>
          {progressLabel}
        </Text>
        <ButtonRow>
          <Button variant="secondary" label={strings.discard} onPress={() => setIsConfirming(true)} />
          <Button label={strings.resume} onPress={() => navigation.navigate('Test', { testId: test.id })} />
        </ButtonRow>
      </Card>
      {isConfirming && (
        <DiscardTestDialog
          confirmLabel={strings.confirmDiscard}
          onConfirm={() => dispatch(discardRunningTest())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
