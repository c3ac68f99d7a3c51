import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function FirstRunScreen(): ReactNode {
  return <Screen title="FirstRun">{null}</Screen>;
}
