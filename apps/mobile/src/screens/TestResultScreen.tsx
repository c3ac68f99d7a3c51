import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function TestResultScreen(_props: StaticScreenProps<{ testId: string }>): ReactNode {
  return <Screen title="TestResult">{null}</Screen>;
}
