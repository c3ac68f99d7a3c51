import { countDaysUntilReview } from '@inkgrid/core';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { favoriteStrings } from '../../locales/favorites';
import { useStrings } from '../../locales/stringTable';
import { colors, spacing } from '../../theme/tokens';
import { CharacterRow } from '../characters/CharacterRow';
import { useDateFormatter } from '../history/useDateFormatter';
import { useToday } from '../history/useToday';
import type { Favorite } from './favoritesSlice';

const REMOVAL_DISTANCE = 96;

interface Props {
  favorite: Favorite;
  onOpen: () => void;
  onRemove: () => void;
}

/** A swipe to the left removes the favourite; its star does the same without a gesture. */
export function FavoriteRow({ favorite, onOpen, onRemove }: Props): ReactNode {
  const strings = useStrings(favoriteStrings);
  const formatDate = useDateFormatter();
  const { code, reading, errorCount, lastErrorAt, addedAt, review } = favorite;
  const daysUntilReview = countDaysUntilReview(review, useToday());
  return (
    <Swipeable
      testID={`swipe-${code}`}
      rightThreshold={REMOVAL_DISTANCE}
      onSwipeableOpen={onRemove}
      renderRightActions={() => (
        <View aria-hidden style={styles.removal}>
          <Icon shape={Trash} color="onPrimary" />
          <Text preset="captionStrong" color="onPrimary">
            {strings.remove}
          </Text>
        </View>
      )}
    >
      <View style={styles.row}>
        <View style={styles.character}>
          <CharacterRow
            code={code}
            reading={reading}
            subtitle={
              lastErrorAt === null
                ? strings.added(formatDate(addedAt))
                : strings.errors(errorCount, formatDate(lastErrorAt))
            }
            value={daysUntilReview === 0 ? strings.due : strings.dueIn(daysUntilReview)}
            hasChevron={false}
            onPress={onOpen}
          />
        </View>
        <IconButton
          label={strings.removeLabel(code)}
          icon={Star}
          color="accent"
          isFilled
          onPress={onRemove}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tight,
    backgroundColor: colors.card,
  },
  character: { flex: 1, marginRight: -spacing.small },
  removal: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.small,
    paddingHorizontal: spacing.inset,
    backgroundColor: colors.error,
  },
});
