import type { Stroke } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme/tokens';

interface Props {
  strokes: readonly Stroke[];
  color?: string;
  testID?: string;
}

/**
 * Draws `strokes` inside a `GlyphBox`; layer several for several colours. All outlines wind the same
 * way, so they join into one path, which is one native node.
 */
export function Glyph({ strokes, color = colors.text, testID }: Props): ReactNode {
  if (strokes.length === 0) return null;
  return <Path d={strokes.map((stroke) => stroke.outlinePath).join('')} fill={color} testID={testID} />;
}

interface HighlightedGlyphProps {
  strokes: readonly Stroke[];
  highlightedIndices: readonly number[];
}

export function HighlightedGlyph({ strokes, highlightedIndices }: HighlightedGlyphProps): ReactNode {
  return (
    <>
      <Glyph strokes={strokes.filter((_, index) => !highlightedIndices.includes(index))} />
      <Glyph strokes={highlightedIndices.map((index) => strokes[index])} color={colors.accent} />
    </>
  );
}
