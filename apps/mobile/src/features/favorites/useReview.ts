import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../appState/hooks';
import { useToday } from '../history/useToday';
import { type Favorite, selectDueFavorites } from './favoritesSlice';

/** One sitting; the rest stay due. */
const MAX_REVIEW_COUNT = 30;

/** A review is a dictation of the favourites that are due. */
export function useReview(): { dueFavorites: readonly Favorite[]; startReview: () => void } {
  const navigation = useNavigation();
  const today = useToday();
  const dueFavorites = useAppSelector((state) => selectDueFavorites(state, today));

  function startReview(): void {
    const items = dueFavorites
      .slice(0, MAX_REVIEW_COUNT)
      .map(({ code, reading, word }) => ({ code, reading, word }));
    navigation.navigate('Dictation', { items });
  }

  return { dueFavorites, startReview };
}
