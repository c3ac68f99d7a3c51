import type { ListItem } from '@inkgrid/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { sizes, spacing } from '../../theme/tokens';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { selectIsFavorite } from '../favorites/favoritesSlice';
import { addFavorite } from '../favorites/favoriteThunks';

/** Says that `item` is a favourite, or offers to add it. */
export function FavoriteStatus({ item }: { item: ListItem }): ReactNode {
  const strings = useStrings(dictationStrings);
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, item.code));
  const label = isFavorite ? strings.inFavorites : strings.addToFavorites;
  const content = (
    <>
      <Icon shape={Star} color="accent" size={18} isFilled={isFavorite} />
      <Text preset="caption" color={isFavorite ? 'secondaryText' : 'primary'}>
        {label}
      </Text>
    </>
  );
  if (isFavorite) return <View style={styles.favorite}>{content}</View>;
  return (
    <Touchable
      label={`${label}, ${item.code}`}
      onPress={() => dispatch(addFavorite(item))}
      style={styles.favorite}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  favorite: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.inset,
  },
});
