import { PASSING_SCORE, type Stroke } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Glyph } from '../../components/glyph/Glyph';
import { GlyphTile } from '../../components/glyph/GlyphTile';
import { Ink } from '../../components/glyph/Ink';
import { ResourceView } from '../../components/Resource';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { fitTiles, TILE_GAP } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useWindowLayout';
import { progressStrings } from '../../locales/progress';
import { useStrings } from '../../locales/stringTable';
import { colors, inkColors, spacing } from '../../theme/tokens';
import { useCharacter } from '../characters/useCharacter';
import type { Attempt } from '../history/attempt';
import { useDateFormatter } from '../history/useDateFormatter';
import { useSettings } from '../settings/useSettings';
import { useCharacterAttempts } from './useCharacterAttempts';

const MIN_TILE_SIZE = 104;

interface TileProps {
  attempt: Attempt;
  strokes: readonly Stroke[];
  size: number;
}

function AttemptTile({ attempt, strokes, size }: TileProps): ReactNode {
  const strings = useStrings(progressStrings);
  const navigation = useNavigation();
  const { inkColor } = useSettings();
  const occasion = `${useDateFormatter()(attempt.finishedAt)} · ${strings.kinds[attempt.kind]}`;
  const outcome = attempt.isGivenUp ? strings.givenUp : strings.score(attempt.score);
  return (
    <Touchable
      label={`${outcome}, ${occasion}`}
      onPress={() => navigation.navigate('Attempt', { attemptNumber: attempt.number })}
      style={{ width: size }}
    >
      <GlyphTile size={size}>
        <Glyph strokes={strokes} color={colors.ghost} />
        <Ink inkStrokes={attempt.strokeResults.map((result) => result.points)} color={inkColors[inkColor]} />
      </GlyphTile>
      <Text
        preset="captionStrong"
        color={attempt.score >= PASSING_SCORE ? 'success' : 'error'}
        align="center"
        style={styles.outcome}
      >
        {outcome}
      </Text>
      <Text preset="small" color="secondaryText" align="center">
        {occasion}
      </Text>
    </Touchable>
  );
}

/** The learner's ink in each past attempt at `code`, newest first. */
export function AttemptList({ code }: { code: string }): ReactNode {
  const strings = useStrings(progressStrings);
  const character = useCharacter(code);
  const resource = useCharacterAttempts(code);
  const { columnCount, tileSize } = fitTiles(useWindowLayout().contentWidth, MIN_TILE_SIZE);
  const strokes = (character.status === 'ready' && character.value?.glyph?.strokes) || [];
  return (
    <ResourceView resource={resource}>
      {({ attempts, loadMore }) => (
        <FlatList
          key={columnCount}
          data={attempts}
          numColumns={columnCount}
          keyExtractor={(attempt) => attempt.id}
          renderItem={({ item }) => <AttemptTile attempt={item} strokes={strokes} size={tileSize} />}
          ListEmptyComponent={<StateView icon={History} title={strings.noAttempts} />}
          onEndReached={loadMore}
          windowSize={5}
          columnWrapperStyle={styles.row}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </ResourceView>
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP, paddingHorizontal: spacing.inset, paddingVertical: spacing.small },
  outcome: { marginTop: spacing.tight },
});
