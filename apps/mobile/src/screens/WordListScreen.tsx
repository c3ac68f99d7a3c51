import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function WordListScreen(_props: StaticScreenProps<{ wordListId: string }>): ReactNode {
  return <Screen title="WordList">{null}</Screen>;
}
