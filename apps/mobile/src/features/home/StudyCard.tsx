import type { ListItem } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, FRAME_BORDER_WIDTH } from '../../components/Card';
import { Chevron } from '../../components/Row';
import type { Action } from '../../components/StateView';
import { Text } from '../../components/Text';
import { fitTiles, TILE_GAP } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useWindowLayout';
import { homeStrings } from '../../locales/home';
import { useStrings } from '../../locales/stringTable';
import { colors, radii, spacing } from '../../theme/tokens';
import { CharacterCell } from '../lists/CharacterCell';
import { useListProgress } from '../lists/useListProgress';

const ROW_COUNT = 2;
/** A short list gets large tiles; a longer one gets smaller tiles, so that more of it shows. */
const MIN_TILE_SIZES = { large: 70, small: 56 };
const CARD_INSET = spacing.medium + FRAME_BORDER_WIDTH;

interface PreviewProps {
  items: readonly ListItem[];
  onShowAll: () => void;
}

/** Two rows of the list, placed so that the next character to write is among them. */
function ListPreview({ items, onShowAll }: PreviewProps): ReactNode {
  const strings = useStrings(homeStrings);
  const { resumeIndex } = useListProgress(items);
  const { contentWidth, tileScale } = useWindowLayout();
  const width = contentWidth - 2 * CARD_INSET;
  const largeTiles = fitTiles(width, MIN_TILE_SIZES.large * tileScale);
  const { columnCount, tileSize } =
    items.length <= ROW_COUNT * largeTiles.columnCount
      ? largeTiles
      : fitTiles(width, MIN_TILE_SIZES.small * tileScale);
  const isCut = items.length > ROW_COUNT * columnCount;
  const visibleCount = isCut ? ROW_COUNT * columnCount - 1 : items.length;
  const firstIndex = Math.min(resumeIndex - (resumeIndex % visibleCount), items.length - visibleCount);

  return (
    <View style={styles.tiles}>
      {items.slice(firstIndex, firstIndex + visibleCount).map((_, offset) => (
        <CharacterCell key={firstIndex + offset} items={items} index={firstIndex + offset} size={tileSize} />
      ))}
      {isCut && (
        <Touchable
          label={strings.showAll(items.length)}
          onPress={onShowAll}
          style={[styles.more, { width: tileSize, height: tileSize }]}
        >
          <Text
            preset="captionStrong"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >{`+${items.length - visibleCount}`}</Text>
        </Touchable>
      )}
    </View>
  );
}

interface Props extends PreviewProps {
  overline: string;
  title: string;
  changeAction: Action;
  children: ReactNode;
}

/** The framed card of what the learner is working through: a lesson or a level. */
export function StudyCard({ overline, title, changeAction, items, onShowAll, children }: Props): ReactNode {
  return (
    <Card variant="framed">
      <View style={styles.header}>
        <Touchable label={`${overline}, ${title}`} onPress={onShowAll} style={styles.heading}>
          <Text preset="small" color="secondaryText">
            {overline}
          </Text>
          <View style={styles.titleLine}>
            <Text preset="subhead" style={styles.title}>
              {title}
            </Text>
            <Chevron />
          </View>
        </Touchable>
        <Button variant="link" {...changeAction} />
      </View>
      {items.length > 0 && <ListPreview items={items} onShowAll={onShowAll} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.small,
    marginBottom: -spacing.small,
  },
  heading: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: TILE_GAP,
    rowGap: 2,
    marginBottom: spacing.tight,
  },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    borderRadius: radii.frame,
  },
});
