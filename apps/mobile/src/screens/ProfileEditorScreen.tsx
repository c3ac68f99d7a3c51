import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function ProfileEditorScreen(_props: StaticScreenProps<{ profileId: string } | undefined>): ReactNode {
  return <Screen title="ProfileEditor">{null}</Screen>;
}
