import type { Stroke, WritingSession } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FRAME_BORDER_WIDTH } from '../../components/Card';
import { Glyph } from '../../components/glyph/Glyph';
import { GlyphFrame } from '../../components/glyph/GlyphTile';
import { feedbackStrings } from '../../locales/feedback';
import { useStrings } from '../../locales/stringTable';
import { colors } from '../../theme/tokens';
import { StartDot, StrokeHint } from './Guides';
import { InkSurface } from './InkSurface';
import { LenientPlacementOffer } from './LenientPlacementOffer';
import type { WritingAttempt } from './useWritingAttempt';
import { RejectedInk, SnappingStroke } from './VerdictAnimations';

/** A display mode, or `none` while the model is hidden. */
export type Guide = 'follow' | 'stroke' | 'trace' | 'none';

interface LayerProps {
  strokes: readonly Stroke[];
  session: WritingSession;
  guide: Guide;
  inkColor: string;
}

function SessionLayers({ strokes, session, guide, inkColor }: LayerProps): ReactNode {
  const { strokeIndex, lastVerdict, lastPoints, totalMissCount } = session;
  const expected = { stroke: strokes[strokeIndex], strokeNumber: strokeIndex + 1 };
  const isSnapping = lastVerdict?.status === 'accepted';
  const ghostStrokes = {
    follow: strokes.slice(strokeIndex, strokeIndex + 1),
    trace: strokes,
    stroke: [],
    none: [],
  };
  return (
    <>
      <Glyph strokes={ghostStrokes[guide]} color={colors.ghost} testID="ghost" />
      <Glyph strokes={strokes.slice(0, isSnapping ? strokeIndex - 1 : strokeIndex)} color={inkColor} />
      {isSnapping && (
        <SnappingStroke
          key={`snap-${strokeIndex}`}
          points={lastPoints}
          stroke={strokes[strokeIndex - 1]}
          color={inkColor}
        />
      )}
      {session.isHintDue && <StrokeHint key={`hint-${totalMissCount}`} {...expected} />}
      {guide === 'stroke' && !session.isComplete && <StartDot {...expected} />}
      {lastVerdict?.status === 'rejected' && (
        <RejectedInk key={`miss-${totalMissCount}`} points={lastPoints} />
      )}
    </>
  );
}

interface Props {
  size: number;
  attempt: WritingAttempt;
  guide: Guide;
  /** Drawn instead of the attempt, as a demonstration is. */
  overlay?: ReactNode;
  onTouchStart?: () => void;
}

/** The grid on which Practice, Dictation and Tests are written. */
export function WritingCanvas({ size, attempt, guide, overlay, onTouchStart }: Props): ReactNode {
  const strings = useStrings(feedbackStrings);
  const { strokes, session, inkColor, submitStroke } = attempt;
  return (
    <View>
      <GlyphFrame size={size} grid={session.options.grid}>
        {overlay || <SessionLayers strokes={strokes} session={session} guide={guide} inkColor={inkColor} />}
      </GlyphFrame>
      <View style={styles.surface}>
        <InkSurface
          size={size - 2 * FRAME_BORDER_WIDTH}
          label={strings.canvasLabel}
          color={inkColor}
          onStroke={submitStroke}
          onTouchStart={onTouchStart}
        />
      </View>
      {guide === 'none' && <LenientPlacementOffer session={session} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: FRAME_BORDER_WIDTH },
});
