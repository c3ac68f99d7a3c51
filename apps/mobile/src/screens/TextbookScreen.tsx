import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function TextbookScreen(): ReactNode {
  return <Screen title="Textbook">{null}</Screen>;
}
