import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { LoadErrorView, LoadingView } from '../../components/StateView';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { ResultView } from '../dictation/ResultView';
import { useDateFormatter } from '../history/useDateFormatter';
import type { Test } from './testsSlice';
import { useTestAnswers } from './useTestAnswers';
import { useTestSourceName } from './useTestSourceName';

export function TestResultView({ test }: { test: Test }): ReactNode {
  const strings = useStrings(testStrings);
  const getSourceName = useTestSourceName();
  const formatDate = useDateFormatter();
  const answers = useTestAnswers(test);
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
