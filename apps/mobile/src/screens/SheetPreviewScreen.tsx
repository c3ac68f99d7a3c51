import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function SheetPreviewScreen(): ReactNode {
  return <Screen title="SheetPreview">{null}</Screen>;
}
