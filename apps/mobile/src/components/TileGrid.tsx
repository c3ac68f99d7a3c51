import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { useMeasuredSize } from './useMeasuredSize';

export const TILE_GAP = spacing.small;

/** The most columns of at least `minTileSize` that fit `width`, and the tile size that fills them. */
export function fitTiles(width: number, minTileSize: number): { columnCount: number; tileSize: number } {
  const columnCount = Math.max(1, Math.floor((width + TILE_GAP) / (minTileSize + TILE_GAP)));
  return { columnCount, tileSize: Math.floor((width + TILE_GAP) / columnCount - TILE_GAP) };
}

interface Props {
  minTileSize: number;
  children: (tileSize: number) => ReactNode;
}

/** Wraps a few equal tiles into rows that fill the available width. */
export function TileGrid({ minTileSize, children }: Props): ReactNode {
  const [size, measure] = useMeasuredSize();
  return (
    <View onLayout={measure} style={styles.grid}>
      {children(size ? fitTiles(size.width, minTileSize).tileSize : minTileSize)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
