import type { ListItem } from '@inkgrid/core';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useRef } from 'react';
import { IconButton } from '../../components/IconButton';
import { characterStrings } from '../../locales/character';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { type Favorite, selectFavorite } from './favoritesSlice';
import { restoreFavorite, toggleFavorite } from './favoriteThunks';

/** The star. Turning it back on restores the errors and review schedule that turning it off removed. */
export function FavoriteButton({ item }: { item: ListItem }): ReactNode {
  const strings = useStrings(characterStrings);
  const dispatch = useAppDispatch();
  const favorite = useAppSelector((state) => selectFavorite(state, item.code));
  const removedFavorite = useRef<Favorite | undefined>(undefined);

  function handlePress(): void {
    const restorable = favorite ? undefined : removedFavorite.current;
    dispatch(restorable?.code === item.code ? restoreFavorite(restorable) : toggleFavorite(item));
    removedFavorite.current = favorite;
  }

  return (
    <IconButton
      label={favorite ? strings.removeFavorite : strings.addFavorite}
      icon={Star}
      color={favorite ? 'accent' : 'text'}
      isFilled={favorite !== undefined}
      onPress={handlePress}
    />
  );
}
