import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function ProgressScreen(): ReactNode {
  return <Screen title="Progress">{null}</Screen>;
}
