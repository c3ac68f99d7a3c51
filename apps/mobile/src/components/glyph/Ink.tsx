import { getPolylineLength, removeTimes, type TimedPoint } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { AnimatedPath } from './AnimatedPath';
import { createSmoothPath, INK_PROPS } from './paths';
import { useTimedProgress } from './useTimedProgress';

interface InkProps {
  inkStrokes: readonly (readonly TimedPoint[])[];
  color: string;
}

/** A learner's own strokes, inside a `GlyphBox`. */
export function Ink({ inkStrokes, color }: InkProps): ReactNode {
  const pathData = inkStrokes.map(createSmoothPath).join('');
  return pathData === '' ? null : <Path {...INK_PROPS} d={pathData} stroke={color} />;
}

interface AnimatedInkProps {
  points: readonly TimedPoint[];
  color: string;
  durationMs: number;
}

export function AnimatedInk({ points, color, durationMs }: AnimatedInkProps): ReactNode {
  const progress = useTimedProgress(durationMs);
  const length = Math.max(1, getPolylineLength(removeTimes(points)));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));
  return (
    <AnimatedPath
      {...INK_PROPS}
      d={createSmoothPath(points)}
      stroke={color}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}
