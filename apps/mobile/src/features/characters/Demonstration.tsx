import type { Stroke } from '@inkgrid/core';
import { type ReactNode, useState } from 'react';
import { AnimatedStroke, getStrokeDuration } from '../../components/glyph/AnimatedStroke';
import { Glyph } from '../../components/glyph/Glyph';
import { colors } from '../../theme/tokens';
import { type StrokeSequence, useStrokeSequence } from './useStrokeSequence';

export interface Demonstration extends StrokeSequence {
  strokes: readonly Stroke[];
  durationsMs: readonly number[];
  speed: number;
  setSpeed: (speed: number) => void;
}

export function useDemonstration(strokes: readonly Stroke[], startsPlaying: boolean): Demonstration {
  const [speed, setSpeed] = useState(1);
  const durationsMs = strokes.map((stroke) => getStrokeDuration(stroke.median) / speed);
  return { ...useStrokeSequence(durationsMs, startsPlaying), strokes, durationsMs, speed, setSpeed };
}

/** The demonstration's current frame, inside a `GlyphBox`. */
export function DemonstrationGlyph({ demonstration }: { demonstration: Demonstration }): ReactNode {
  const { strokes, activeIndex, durationsMs } = demonstration;
  if (activeIndex === null) return <Glyph strokes={strokes} testID="whole-glyph" />;
  return (
    <>
      <Glyph strokes={strokes.slice(activeIndex)} color={colors.ghost} />
      <Glyph strokes={strokes.slice(0, activeIndex)} />
      <AnimatedStroke
        key={activeIndex}
        stroke={strokes[activeIndex]}
        color={colors.accent}
        durationMs={durationsMs[activeIndex]}
        testID={`demonstrated-stroke-${activeIndex + 1}`}
      />
    </>
  );
}
