import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function WordListsScreen(): ReactNode {
  return <Screen title="WordLists">{null}</Screen>;
}
