import type { ListItem } from '@inkgrid/core';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { fitTiles, TILE_GAP } from '../../components/TileGrid';
import { useWindowLayout } from '../../components/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { CharacterCell } from './CharacterCell';

const MIN_TILE_SIZE = 60;

interface Props {
  items: readonly ListItem[];
  header: ReactElement;
}

/** A virtualised grid whose characters open the Character screen. */
export function CharacterGrid({ items, header }: Props): ReactNode {
  const { columnCount, tileSize } = fitTiles(useWindowLayout().contentWidth, MIN_TILE_SIZE);
  return (
    <FlatList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={(item, index) => `${index}${item.code}`}
      renderItem={({ index }) => <CharacterCell items={items} index={index} size={tileSize} />}
      ListHeaderComponent={header}
      initialNumToRender={7}
      windowSize={5}
      columnWrapperStyle={styles.row}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP, paddingHorizontal: spacing.inset, paddingTop: spacing.small },
});
