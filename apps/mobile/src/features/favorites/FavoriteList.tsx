import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Separator } from '../../components/Row';
import { Column, LIST_CONTENT_STYLE } from '../../components/Screen';
import { Text } from '../../components/Text';
import { commonStrings } from '../../locales/common';
import { favoriteStrings } from '../../locales/favorites';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { FavoriteRow } from './FavoriteRow';
import type { Favorite } from './favoritesSlice';
import { convertToListItems, useReview } from './useReview';

interface Props {
  favorites: readonly Favorite[];
  onRemove: (favorite: Favorite) => void;
}

export function FavoriteList({ favorites, onRemove }: Props): ReactNode {
  const strings = useStrings(favoriteStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const { dueFavorites, startReview } = useReview();
  const items = convertToListItems(favorites);
  return (
    <FlatList
      data={favorites}
      keyExtractor={(favorite) => favorite.code}
      renderItem={({ item: favorite, index }) => (
        <FavoriteRow
          favorite={favorite}
          onOpen={() => navigation.navigate('Character', { items, index })}
          onRemove={() => onRemove(favorite)}
        />
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <ButtonRow>
            <Button
              icon={Volume2}
              label={dueFavorites.length > 0 ? strings.review(dueFavorites.length) : strings.nothingDue}
              isDisabled={dueFavorites.length === 0}
              onPress={startReview}
            />
            <Button
              variant="secondary"
              icon={PenLine}
              label={common.practise}
              onPress={() => navigation.navigate('Practice', { items, index: 0 })}
            />
          </ButtonRow>
          <Text preset="small" color="secondaryText">
            {strings.summary(favorites.length)}
          </Text>
        </Column>
      }
      ItemSeparatorComponent={Separator}
      windowSize={5}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.inset, paddingTop: spacing.tight, paddingBottom: spacing.small },
});
