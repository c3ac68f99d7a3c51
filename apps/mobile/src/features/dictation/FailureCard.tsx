import type { StrokeResult, TimedPoint } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { GlyphTile } from '../../components/glyph/GlyphTile';
import { Ink } from '../../components/glyph/Ink';
import { Chevron, Separator } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useWindowLayout';
import { dictationStrings } from '../../locales/dictation';
import { resultStrings } from '../../locales/result';
import { useStrings } from '../../locales/stringTable';
import { colors, inkColors, spacing } from '../../theme/tokens';
import { CharacterTile } from '../characters/CharacterTile';
import { useSettings } from '../settings/useSettings';
import type { Answer } from './answer';
import { FavoriteStatus } from './FavoriteStatus';

const MAX_TILE_SIZE = 104;
const TILE_WIDTH_RATIO = 0.22;

function listInkStrokes(results: readonly StrokeResult[]): (readonly TimedPoint[])[] {
  return results.map(({ points }) => points).filter((points) => points.length > 0);
}

function CaptionedTile({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.tile}>
      {children}
      <Text preset="small" color="secondaryText" maxFontSizeMultiplier={1.1}>
        {caption}
      </Text>
    </View>
  );
}

/** A failed character: the learner's ink, with retried strokes in red, beside the model, and whether it is a favourite. */
export function FailureCard({ answer, onPress }: { answer: Answer; onPress: () => void }): ReactNode {
  const strings = useStrings(dictationStrings);
  const { myInk, model, firstTries } = useStrings(resultStrings);
  const inkColor = inkColors[useSettings().inkColor];
  const tileSize = Math.min(MAX_TILE_SIZE, Math.round(useWindowLayout().contentWidth * TILE_WIDTH_RATIO));
  const { item, score, isGivenUp, strokeResults } = answer;
  const outcome = isGivenUp ? strings.notKnown : strings.score(score);
  const firstTryInk = listInkStrokes(strokeResults.filter(({ ok }) => ok));
  const retriedInk = listInkStrokes(strokeResults.filter(({ ok }) => !ok));
  const hasInk = firstTryInk.length + retriedInk.length > 0;
  return (
    <Card isPadded={false}>
      <Touchable
        label={[item.code, item.reading, outcome].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.comparison}
      >
        <CaptionedTile caption={myInk}>
          <View testID={hasInk ? `ink-${item.code}` : undefined}>
            <GlyphTile size={tileSize}>
              <Ink inkStrokes={firstTryInk} color={inkColor} />
              <Ink inkStrokes={retriedInk} color={colors.error} />
            </GlyphTile>
          </View>
        </CaptionedTile>
        <CaptionedTile caption={model}>
          <CharacterTile code={item.code} size={tileSize} />
        </CaptionedTile>
        <View style={styles.texts}>
          {item.reading ? <Text preset="pinyin">{item.reading}</Text> : null}
          {item.word && (
            <Text preset="caption" color="secondaryText">
              {item.word.text}
            </Text>
          )}
          <Text preset="captionStrong" color="error">
            {outcome}
          </Text>
          {hasInk && !isGivenUp && (
            <Text preset="small" color="secondaryText">
              {firstTries(firstTryInk.length, strokeResults.length)}
            </Text>
          )}
        </View>
        <Chevron />
      </Touchable>
      <Separator />
      <FavoriteStatus item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.medium,
    paddingBottom: spacing.small,
  },
  tile: { alignItems: 'center', gap: spacing.tight },
  texts: { flex: 1, alignSelf: 'flex-start', paddingLeft: spacing.tight },
});
