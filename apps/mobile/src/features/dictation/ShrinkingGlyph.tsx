import type { Stroke } from '@inkgrid/core';
import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FRAME_BORDER_WIDTH } from '../../components/Card';
import { Glyph } from '../../components/glyph/Glyph';
import { GlyphBox } from '../../components/glyph/GlyphBox';

export const SHRINK_DURATION_MS = 300;

interface Props {
  strokes: readonly Stroke[];
  color: string;
  canvasSize: number;
  targetRef: RefObject<View | null>;
}

/** Covers the writing grid with the finished character, and moves it into the view at `targetRef`. */
export function ShrinkingGlyph({ strokes, color, canvasSize, targetRef }: Props): ReactNode {
  const originRef = useRef<View>(null);
  const destination = useSharedValue({ x: 0, y: 0, scale: 1 });
  const progress = useSharedValue(0);

  useEffect(() => {
    originRef.current?.measureInWindow((originX, originY, originSize) =>
      targetRef.current?.measureInWindow((targetX, targetY, targetSize) => {
        const centerOffset = (targetSize - originSize) / 2;
        destination.set({
          x: targetX - originX + centerOffset,
          y: targetY - originY + centerOffset,
          scale: targetSize / originSize,
        });
        progress.set(withTiming(1, { duration: SHRINK_DURATION_MS }));
      }),
    );
  }, [targetRef, destination, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = destination.get();
    const fraction = progress.get();
    return {
      transform: [
        { translateX: x * fraction },
        { translateY: y * fraction },
        { scale: 1 + (scale - 1) * fraction },
      ],
    };
  });

  return (
    <View ref={originRef} collapsable={false} style={styles.origin}>
      <Animated.View style={animatedStyle}>
        <GlyphBox size={canvasSize - 2 * FRAME_BORDER_WIDTH}>
          <Glyph strokes={strokes} color={color} />
        </GlyphBox>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', inset: FRAME_BORDER_WIDTH, pointerEvents: 'none' },
});
