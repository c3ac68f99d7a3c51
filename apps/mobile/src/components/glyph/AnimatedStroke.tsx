import { getDistance, getPolylineLength, interpolatePoint, type Point, type Stroke } from '@inkgrid/core';
import { type ReactNode, useId } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { AnimatedPath } from './AnimatedPath';
import { createPolylinePath, INK_PROPS } from './paths';
import { useTimedProgress } from './useTimedProgress';

const BRUSH_WIDTH = 150;
const BASE_DURATION_MS = 260;
const DURATION_PER_UNIT_MS = 0.75;

export function getStrokeDuration(line: readonly Point[]): number {
  return BASE_DURATION_MS + DURATION_PER_UNIT_MS * getPolylineLength(line);
}

/** Starts the line one brush radius early, so that its round cap enters the outline from outside. */
function extendStart(median: readonly Point[]): Point[] {
  const [first, second] = median;
  const fraction = -BRUSH_WIDTH / 2 / Math.max(1, getDistance(first, second));
  return [interpolatePoint(first, second, fraction), ...median];
}

interface Props {
  stroke: Stroke;
  color: string;
  durationMs: number;
  testID?: string;
}

/** Draws a stroke once, as a thick line along its median that its outline clips. */
export function AnimatedStroke({ stroke, color, durationMs, testID }: Props): ReactNode {
  const clipId = useId().replace(/\W/g, '');
  const progress = useTimedProgress(durationMs);
  const line = extendStart(stroke.median);
  const length = getPolylineLength(line);
  const lineProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));
  // The finished stroke is its own outline: a clipped edge is not antialiased on Android.
  const outlineProps = useAnimatedProps(() => ({ fillOpacity: progress.get() < 1 ? 0 : 1 }));
  return (
    <G testID={testID}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.outlinePath} />
        </ClipPath>
      </Defs>
      <AnimatedPath
        {...INK_PROPS}
        d={createPolylinePath(line)}
        clipPath={`url(#${clipId})`}
        // iOS and Android read the rule from the clipped element, and default to evenodd.
        clipRule="nonzero"
        stroke={color}
        strokeWidth={BRUSH_WIDTH}
        strokeDasharray={[length, length + BRUSH_WIDTH]}
        animatedProps={lineProps}
      />
      <AnimatedPath d={stroke.outlinePath} fill={color} animatedProps={outlineProps} />
    </G>
  );
}
