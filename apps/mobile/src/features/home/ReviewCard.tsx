import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chevron, Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useWindowLayout';
import { homeStrings } from '../../locales/home';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { CharacterTile } from '../characters/CharacterTile';
import { selectFavorites } from '../favorites/favoritesSlice';
import { useReview } from '../favorites/useReview';

const TILE_SIZE = 46;
/** The card's padding, and its link at a large text size. */
const RESERVED_WIDTH = 116;

export function ReviewCard(): ReactNode {
  const strings = useStrings(homeStrings);
  const navigation = useNavigation();
  const { dueFavorites, startReview } = useReview();
  const favoriteCount = useAppSelector((state) => selectFavorites(state).length);
  const tileCount = Math.floor(
    (useWindowLayout().contentWidth - RESERVED_WIDTH) / (TILE_SIZE + spacing.small),
  );

  if (dueFavorites.length === 0) {
    return (
      <Section title={strings.reviewTitle}>
        <RowGroup>
          <Row
            icon={Star}
            title={favoriteCount === 0 ? strings.noFavorites : strings.nothingDue}
            subtitle={favoriteCount === 0 ? strings.noFavoritesHint : strings.nothingDueHint(favoriteCount)}
            onPress={() => navigation.navigate('Tabs', { screen: 'Favorites' })}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title={strings.dueCount(dueFavorites.length)}>
      <Touchable label={strings.reviewLabel(dueFavorites.length)} onPress={startReview}>
        <Card style={styles.card}>
          <View style={styles.tiles}>
            {dueFavorites.slice(0, tileCount).map(({ code }) => (
              <CharacterTile key={code} code={code} size={TILE_SIZE} />
            ))}
          </View>
          <Text preset="caption" color="primary">
            {strings.review}
          </Text>
          <Chevron />
        </Card>
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  tiles: { flex: 1, flexDirection: 'row', gap: spacing.small },
});
