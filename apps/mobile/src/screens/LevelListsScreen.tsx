import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function LevelListsScreen(): ReactNode {
  return <Screen title="LevelLists">{null}</Screen>;
}
