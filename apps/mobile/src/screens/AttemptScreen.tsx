import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function AttemptScreen(_props: StaticScreenProps<{ attemptNumber: number }>): ReactNode {
  return <Screen title="Attempt">{null}</Screen>;
}
