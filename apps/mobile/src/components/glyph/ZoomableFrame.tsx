import type { Grid } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { ZoomableView } from '../ZoomableView';
import { GlyphFrame } from './GlyphTile';

interface Props {
  label: string;
  size: number;
  grid: Grid;
  children: ReactNode;
}

export function ZoomableFrame({ label, size, grid, children }: Props): ReactNode {
  return (
    <ZoomableView label={label} width={size} height={size}>
      {(viewport) => (
        <GlyphFrame size={size} grid={grid} viewport={viewport} testID="zoomable-glyph">
          {children}
        </GlyphFrame>
      )}
    </ZoomableView>
  );
}
