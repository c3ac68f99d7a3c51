import type { ListItem } from '@inkgrid/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { characterStrings } from '../../locales/character';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { selectIsFavorite } from './favoritesSlice';
import { toggleFavorite } from './favoriteThunks';

export function FavoriteButton({ item }: { item: ListItem }): ReactNode {
  const strings = useStrings(characterStrings);
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, item.code));
  return (
    <IconButton
      label={isFavorite ? strings.removeFavorite : strings.addFavorite}
      icon={Star}
      color={isFavorite ? 'accent' : 'text'}
      isFilled={isFavorite}
      onPress={() => dispatch(toggleFavorite(item))}
    />
  );
}
