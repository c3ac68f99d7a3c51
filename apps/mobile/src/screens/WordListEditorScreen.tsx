import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function WordListEditorScreen(
  _props: StaticScreenProps<{ wordListId: string } | undefined>,
): ReactNode {
  return <Screen title="WordListEditor">{null}</Screen>;
}
