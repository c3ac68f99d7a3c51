import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { StoredAttemptResult } from '../features/progress/StoredAttemptResult';
import { resultStrings } from '../locales/result';
import { useStrings } from '../locales/stringTable';

export function AttemptScreen({ route }: StaticScreenProps<{ attemptNumber: number }>): ReactNode {
  const strings = useStrings(resultStrings);
  return (
    <Screen title={strings.myInk}>
      <StoredAttemptResult attemptNumber={route.params.attemptNumber} />
    </Screen>
  );
}
