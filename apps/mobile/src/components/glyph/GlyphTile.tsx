import type { Grid } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii } from '../../theme/tokens';
import { Card, FRAME_BORDER_WIDTH } from '../Card';
import { GlyphBox, type Viewport } from './GlyphBox';

interface TileProps {
  size: number;
  /** Marks the tile with a heavier border in this colour. */
  emphasis?: ColorName;
  children?: ReactNode;
}

/** A small tian cell. */
export function GlyphTile({ size, emphasis, children }: TileProps): ReactNode {
  return (
    <View style={styles.tile}>
      <GlyphBox size={size - 2} grid="tian">
        {children}
      </GlyphBox>
      {emphasis && <View style={[styles.emphasis, { borderColor: colors[emphasis] }]} />}
    </View>
  );
}

interface FrameProps {
  size: number;
  grid: Grid;
  viewport?: Viewport;
  testID?: string;
  children?: ReactNode;
}

/** A large grid in the ink frame; `size` includes the frame. */
export function GlyphFrame({ size, ...boxProps }: FrameProps): ReactNode {
  return (
    <Card variant="framed" isPadded={false} style={{ width: size, height: size }}>
      <GlyphBox size={size - 2 * FRAME_BORDER_WIDTH} {...boxProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.paper, borderWidth: 1, borderColor: colors.gridLine, borderRadius: 2 },
  emphasis: { position: 'absolute', inset: -1, borderWidth: 2, borderRadius: radii.frame },
});
