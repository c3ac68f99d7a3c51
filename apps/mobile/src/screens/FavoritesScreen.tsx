import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

export function FavoritesScreen(): ReactNode {
  return <Screen title="Favorites">{null}</Screen>;
}
