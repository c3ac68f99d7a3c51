import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../features/appState/hooks';
import { MissingTestView } from '../features/tests/MissingTestView';
import { TestResultView } from '../features/tests/TestResultView';
import { selectTest } from '../features/tests/testsSlice';

export function TestResultScreen({ route: { params } }: StaticScreenProps<{ testId: string }>): ReactNode {
  const test = useAppSelector((state) => selectTest(state, params.testId));
  return test ? <TestResultView test={test} /> : <MissingTestView />;
}
