import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function SavedSheetsScreen(): ReactNode {
  return <Screen title="SavedSheets">{null}</Screen>;
}
