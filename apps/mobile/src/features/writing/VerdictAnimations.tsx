import { removeTimes, resamplePolyline, type Stroke, type TimedPoint } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { interpolate, ReduceMotion, useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath } from '../../components/glyph/AnimatedPath';
import { createPolylinePath, createSmoothPath, INK_PROPS } from '../../components/glyph/paths';
import { useTimedProgress } from '../../components/glyph/useTimedProgress';
import { colors } from '../../theme/tokens';

const SNAP_DURATION_MS = 150;
const SNAP_POINT_COUNT = 24;
const FLASH_DURATION_MS = 900;

interface SnapProps {
  points: readonly TimedPoint[];
  stroke: Stroke;
  color: string;
}

/** Moves accepted ink onto its median while the stroke's outline fades in. */
export function SnappingStroke({ points, stroke, color }: SnapProps): ReactNode {
  const progress = useTimedProgress(SNAP_DURATION_MS);
  const inkSamples = resamplePolyline(removeTimes(points), SNAP_POINT_COUNT);
  const medianSamples = resamplePolyline(stroke.median, SNAP_POINT_COUNT);
  const inkProps = useAnimatedProps(() => {
    const fraction = progress.get();
    const samples = inkSamples.map(([x, y], index): [number, number] => [
      x + (medianSamples[index][0] - x) * fraction,
      y + (medianSamples[index][1] - y) * fraction,
    ]);
    return { d: createPolylinePath(samples), strokeOpacity: fraction < 1 ? 1 : 0 };
  });
  const outlineProps = useAnimatedProps(() => ({ fillOpacity: progress.get() ** 2 }));
  return (
    <>
      <AnimatedPath {...INK_PROPS} stroke={color} animatedProps={inkProps} />
      <AnimatedPath
        d={stroke.outlinePath}
        fill={color}
        animatedProps={outlineProps}
        testID="accepted-stroke"
      />
    </>
  );
}

/** Shows rejected ink in red, then removes it. */
export function RejectedInk({ points }: { points: readonly TimedPoint[] }): ReactNode {
  const progress = useTimedProgress(FLASH_DURATION_MS, ReduceMotion.Never);
  const animatedProps = useAnimatedProps(() => ({
    strokeOpacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
  }));
  return (
    <AnimatedPath
      {...INK_PROPS}
      d={createSmoothPath(points)}
      stroke={colors.error}
      animatedProps={animatedProps}
      testID="rejected-ink"
    />
  );
}
