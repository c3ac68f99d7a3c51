import type { Grid, Stroke, StrokeResult } from '@inkgrid/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, HighlightedGlyph } from '../../components/glyph/Glyph';
import { GlyphFrame } from '../../components/glyph/GlyphTile';
import { AnimatedInk, Ink } from '../../components/glyph/Ink';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useWindowLayout';
import { resultStrings } from '../../locales/result';
import { useStrings } from '../../locales/stringTable';
import { colors, inkColors, spacing } from '../../theme/tokens';
import { useStrokeSequence } from '../characters/useStrokeSequence';
import { useSettings } from '../settings/useSettings';

const MIN_REPLAY_MS = 200;
const MAX_REPLAY_MS = 1500;

interface Props {
  strokes: readonly Stroke[];
  radicalStrokeIndices: readonly number[];
  results: readonly StrokeResult[];
  grid: Grid;
}

/** The learner's ink over the model, which a tap replays at its own pace, beside the model. */
export function InkComparison({ strokes, radicalStrokeIndices, results, grid }: Props): ReactNode {
  const strings = useStrings(resultStrings);
  const color = inkColors[useSettings().inkColor];
  const size = Math.floor((useWindowLayout().contentWidth - spacing.medium) / 2);
  const inkStrokes = results.map((result) => result.points).filter((points) => points.length > 0);
  const durationsMs = inkStrokes.map((points) =>
    Math.min(MAX_REPLAY_MS, Math.max(MIN_REPLAY_MS, points[points.length - 1][2])),
  );
  const { activeIndex, isPlaying, play } = useStrokeSequence(durationsMs, false);
  const hasInk = inkStrokes.length > 0;

  return (
    <View style={styles.comparison}>
      <Touchable
        label={strings.replay}
        isDisabled={!hasInk}
        onPress={isPlaying ? undefined : play}
        style={styles.side}
      >
        <GlyphFrame size={size} grid={grid}>
          <Glyph strokes={strokes} color={colors.ghost} />
          <Ink inkStrokes={inkStrokes.slice(0, activeIndex ?? undefined)} color={color} />
          {activeIndex !== null && (
            <AnimatedInk
              key={activeIndex}
              points={inkStrokes[activeIndex]}
              color={color}
              durationMs={durationsMs[activeIndex]}
            />
          )}
        </GlyphFrame>
        <View style={styles.caption}>
          <Text preset="caption" color="secondaryText">
            {strings.myInk}
          </Text>
          {hasInk && <Icon shape={Play} color="primary" size={12} isFilled />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <GlyphFrame size={size} grid={grid}>
          <HighlightedGlyph
            strokes={strokes}
            highlightedIndices={radicalStrokeIndices.length < strokes.length ? radicalStrokeIndices : []}
          />
        </GlyphFrame>
        <Text preset="caption" color="secondaryText">
          {strings.model}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', justifyContent: 'space-between' },
  side: { alignItems: 'center', gap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
});
