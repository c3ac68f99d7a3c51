import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function CharacterHistoryScreen(_props: StaticScreenProps<{ code: string }>): ReactNode {
  return <Screen title="CharacterHistory">{null}</Screen>;
}
