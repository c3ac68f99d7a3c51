import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function TestSetupScreen(): ReactNode {
  return <Screen title="TestSetup">{null}</Screen>;
}
