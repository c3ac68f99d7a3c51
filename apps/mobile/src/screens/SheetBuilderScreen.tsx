import type { ListItem, Word } from '@inkgrid/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function SheetBuilderScreen(
  _props: StaticScreenProps<
    { prefill: { title: string; items?: readonly ListItem[]; words?: readonly Word[] } } | undefined
  >,
): ReactNode {
  return <Screen title="SheetBuilder">{null}</Screen>;
}
