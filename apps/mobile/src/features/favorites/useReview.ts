import type { ListItem } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../appState/hooks';
import { useToday } from '../history/useToday';
import { type Favorite, selectDueFavorites } from './favoritesSlice';

/** One sitting; the rest stay due. */
const MAX_REVIEW_COUNT = 30;

export function convertToListItems(favorites: readonly Favorite[]): ListItem[] {
  return favorites.map(({ code, reading, word }) => ({ code, reading, word }));
}

/** A review is a dictation of the favourites that are due. */
export function useReview(): { dueFavorites: readonly Favorite[]; startReview: () => void } {
  const navigation = useNavigation();
  const today = useToday();
  const dueFavorites = useAppSelector((state) => selectDueFavorites(state, today));

  function startReview(): void {
    navigation.navigate('Dictation', { items: convertToListItems(dueFavorites.slice(0, MAX_REVIEW_COUNT)) });
  }

  return { dueFavorites, startReview };
}
