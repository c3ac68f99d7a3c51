import type { Stroke } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Glyph } from '../../components/glyph/Glyph';
import { GlyphFrame } from '../../components/glyph/GlyphTile';
import { DemonstrationGlyph, useDemonstration } from './Demonstration';
import { useCharacter } from './useCharacter';

function AnimatedGlyph({ strokes }: { strokes: readonly Stroke[] }): ReactNode {
  return <DemonstrationGlyph demonstration={useDemonstration(strokes, !useReducedMotion())} />;
}

interface Props {
  code: string;
  size: number;
  isAnimated?: boolean;
}

/** The logo is decoration, so its grid stays empty if the character cannot be loaded. */
export function LogoCharacter({ code, size, isAnimated }: Props): ReactNode {
  const resource = useCharacter(code);
  const glyph = resource.status === 'ready' ? resource.value?.glyph : null;
  const LogoGlyph = isAnimated ? AnimatedGlyph : Glyph;
  return (
    <GlyphFrame size={size} grid="mi">
      {glyph && <LogoGlyph strokes={glyph.strokes} />}
    </GlyphFrame>
  );
}
