import { BOX_SIZE, type Grid } from '@inkgrid/core';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/tokens';

const CENTER = BOX_SIZE / 2;
const TIAN_LINES = `M0 ${CENTER}H${BOX_SIZE}M${CENTER} 0V${BOX_SIZE}`;
const GRID_LINES: Record<Grid, string> = {
  tian: TIAN_LINES,
  mi: `${TIAN_LINES}M0 0L${BOX_SIZE} ${BOX_SIZE}M${BOX_SIZE} 0L0 ${BOX_SIZE}`,
};
const LARGE_BOX_SIZE = 120;
const MIN_LINE_WIDTH = 0.7;
const SIZE_PER_LINE_WIDTH = 300;

/** The square part of the 1024 box that is visible. */
export interface Viewport {
  left: number;
  top: number;
  side: number;
}

export const FULL_VIEWPORT: Viewport = { left: 0, top: 0, side: BOX_SIZE };

interface Props {
  size: number;
  grid?: Grid;
  viewport?: Viewport;
  testID?: string;
  children?: ReactNode;
}

/** A vector surface whose children draw in the 1024 box. */
export function GlyphBox({ size, grid, viewport = FULL_VIEWPORT, testID, children }: Props): ReactNode {
  const { left, top, side } = viewport;
  const unitsPerPoint = side / size;
  const isLarge = size >= LARGE_BOX_SIZE;
  return (
    <Svg width={size} height={size} viewBox={`${left} ${top} ${side} ${side}`} testID={testID}>
      {grid && (
        <Path
          d={GRID_LINES[grid]}
          stroke={colors.gridLine}
          strokeWidth={unitsPerPoint * Math.max(MIN_LINE_WIDTH, size / SIZE_PER_LINE_WIDTH)}
          strokeDasharray={[unitsPerPoint * (isLarge ? 5 : 2), unitsPerPoint * (isLarge ? 4 : 2)]}
          fill="none"
        />
      )}
      {children}
    </Svg>
  );
}
