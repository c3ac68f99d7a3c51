import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useCallback, useState } from 'react';
import { IconButton } from '../components/IconButton';
import { Screen, ScrollColumn } from '../components/Screen';
import { Snackbar } from '../components/Snackbar';
import { StateView } from '../components/StateView';
import { useAppDispatch, useAppSelector } from '../features/appState/hooks';
import { FavoriteList } from '../features/favorites/FavoriteList';
import { type Favorite, selectFavorites } from '../features/favorites/favoritesSlice';
import { removeFavorite, restoreFavorite } from '../features/favorites/favoriteThunks';
import { convertToListItems } from '../features/favorites/useReview';
import { commonStrings } from '../locales/common';
import { favoriteStrings } from '../locales/favorites';
import { useStrings } from '../locales/stringTable';

export function FavoritesScreen(): ReactNode {
  const strings = useStrings(favoriteStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const favorites = useAppSelector(selectFavorites);
  const [removedFavorite, setRemovedFavorite] = useState<Favorite | null>(null);
  // Undo ends with the visit, so that it cannot restore a favourite into another profile.
  useFocusEffect(useCallback(() => () => setRemovedFavorite(null), []));

  function handleRemove(favorite: Favorite): void {
    dispatch(removeFavorite(favorite.code));
    setRemovedFavorite(favorite);
  }

  function undoRemoval(favorite: Favorite): void {
    dispatch(restoreFavorite(favorite));
    setRemovedFavorite(null);
  }

  function makeSheet(): void {
    navigation.navigate('SheetBuilder', {
      prefill: { title: strings.title, items: convertToListItems(favorites) },
    });
  }

  return (
    <Screen
      title={strings.title}
      trailing={
        favorites.length > 0 && <IconButton label={common.makeSheet} icon={Printer} onPress={makeSheet} />
      }
    >
      {favorites.length > 0 ? (
        <FavoriteList favorites={favorites} onRemove={handleRemove} />
      ) : (
        <ScrollColumn>
          <StateView
            icon={Star}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={{ label: strings.findCharacter, onPress: () => navigation.navigate('Search') }}
          />
        </ScrollColumn>
      )}
      {removedFavorite && (
        <Snackbar
          message={strings.removed(removedFavorite.code)}
          action={{ label: strings.undo, onPress: () => undoRemoval(removedFavorite) }}
          onTimeout={() => setRemovedFavorite(null)}
        />
      )}
    </Screen>
  );
}
