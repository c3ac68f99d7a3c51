import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../features/appState/hooks';
import { MissingTestView } from '../features/tests/MissingTestView';
import { TestRun } from '../features/tests/TestRun';
import { selectTest } from '../features/tests/testsSlice';

export function TestScreen({ route: { params } }: StaticScreenProps<{ testId: string }>): ReactNode {
  const test = useAppSelector((state) => selectTest(state, params.testId));
  return test ? <TestRun key={test.id} test={test} /> : <MissingTestView />;
}
