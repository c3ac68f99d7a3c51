import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { LoadErrorView, LoadingView } from '../components/StateView';
import { useAppSelector } from '../features/appState/hooks';
import { ResultView } from '../features/dictation/ResultView';
import { useDateFormatter } from '../features/history/useDateFormatter';
import { MissingTestView } from '../features/tests/MissingTestView';
import { selectTest } from '../features/tests/testsSlice';
import { useTestAnswers } from '../features/tests/useTestAnswers';
import { useTestSourceName } from '../features/tests/useTestSourceName';
import { useStrings } from '../locales/stringTable';
import { testStrings } from '../locales/tests';

export function TestResultScreen({ route: { params } }: StaticScreenProps<{ testId: string }>): ReactNode {
  const strings = useStrings(testStrings);
  const getSourceName = useTestSourceName();
  const formatDate = useDateFormatter();
  const test = useAppSelector((state) => selectTest(state, params.testId));
  const answers = useTestAnswers(test);
  if (!test) return <MissingTestView />;
  if (answers.status === 'ready')
    return (
      <ResultView
        title={strings.resultTitle}
        answers={answers.value}
        detail={`${formatDate(test.createdAt)} · ${getSourceName(test.source)}`}
      />
    );
  return (
    <Screen title={strings.resultTitle} leading="close">
      {answers.status === 'error' ? <LoadErrorView onRetry={answers.retry} /> : <LoadingView />}
    </Screen>
  );
}
