import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function BackupScreen(): ReactNode {
  return <Screen title="Backup">{null}</Screen>;
}
