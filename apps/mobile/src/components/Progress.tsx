import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii } from '../theme/tokens';

const DENSE_SEGMENT_COUNT = 16;

/** One segment for each step. Decorative: the screen states the same progress in text. */
export function ProgressSegments({ segmentColors }: { segmentColors: readonly ColorName[] }): ReactNode {
  return (
    <View aria-hidden style={[styles.segments, { gap: segmentColors.length > DENSE_SEGMENT_COUNT ? 1 : 4 }]}>
      {segmentColors.map((color, index) => (
        <View key={index} style={[styles.bar, styles.segment, { backgroundColor: colors[color] }]} />
      ))}
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, styles.track]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row' },
  segment: { flex: 1 },
  bar: { height: 5, borderRadius: radii.round },
  track: { backgroundColor: colors.ghost },
});
