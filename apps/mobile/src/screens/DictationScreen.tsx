import type { ListItem, Word } from '@inkgrid/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function DictationScreen(
  _props: StaticScreenProps<{ items: readonly ListItem[] } | { words: readonly Word[] }>,
): ReactNode {
  return <Screen title="Dictation">{null}</Screen>;
}
