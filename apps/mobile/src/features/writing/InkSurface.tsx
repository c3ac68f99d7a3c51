import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { AnimatedPath } from '../../components/glyph/AnimatedPath';
import { GlyphBox } from '../../components/glyph/GlyphBox';
import { INK_PROPS } from '../../components/glyph/paths';
import { createInkGesture, EMPTY_PATH, type StrokeHandler } from './createInkGesture';
import type { PointerTrack } from './pointerTracks';

interface Props {
  size: number;
  label: string;
  color: string;
  onStroke: StrokeHandler;
  onTouchStart?: () => void;
}

/** Captures strokes and draws them on the UI thread. React hears of a stroke only when it lifts. */
export function InkSurface({ size, label, color, onStroke, onTouchStart }: Props): ReactNode {
  const tracks = useSharedValue<PointerTrack[]>([]);
  const lastStylusTime = useSharedValue(0);
  const livePath = useSharedValue(EMPTY_PATH);
  const liftedPath = useSharedValue(EMPTY_PATH);
  const liftedOpacity = useSharedValue(0);

  const gesture = useMemo(
    () =>
      createInkGesture({
        size,
        onStroke,
        onTouchStart,
        tracks,
        lastStylusTime,
        livePath,
        liftedPath,
        liftedOpacity,
      }),
    [size, onStroke, onTouchStart, tracks, lastStylusTime, livePath, liftedPath, liftedOpacity],
  );

  const liveProps = useAnimatedProps(() => ({ d: livePath.get() }));
  const liftedProps = useAnimatedProps(() => ({ d: liftedPath.get(), strokeOpacity: liftedOpacity.get() }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        testID="ink-surface"
        style={{ width: size, height: size }}
      >
        <GlyphBox size={size}>
          <AnimatedPath {...INK_PROPS} stroke={color} animatedProps={liftedProps} />
          <AnimatedPath {...INK_PROPS} stroke={color} animatedProps={liveProps} testID="live-ink" />
        </GlyphBox>
      </View>
    </GestureDetector>
  );
}
