import type { WritingSession } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinStyles } from '../../components/joinStyles';
import { useIsMirrored } from '../../components/mirroring';
import { ProgressSegments } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { characterStrings } from '../../locales/character';
import { practiceStrings } from '../../locales/practice';
import { useStrings } from '../../locales/stringTable';
import { type ColorName, spacing } from '../../theme/tokens';
import { CharacterTile } from '../characters/CharacterTile';

const TILE_SIZES = { short: 36, regular: 60 };

function getSegmentColor(session: WritingSession, index: number): ColorName {
  if (index < session.strokeIndex) return 'success';
  if (index > session.strokeIndex) return 'ghost';
  return session.strokeMissCount > 0 ? 'error' : 'accent';
}

interface Props {
  code: string;
  reading: string;
  session: WritingSession;
  isModelVisible: boolean;
}

/** Which character to write, and which of its strokes is due. */
export function PracticePrompt({ code, reading, session, isModelVisible }: Props): ReactNode {
  const strings = useStrings(practiceStrings);
  const { strokeName } = useStrings(characterStrings);
  const { isShort } = useWindowLayout();
  const mirrored = useIsMirrored();
  const { strokes } = session;
  const strokeIndex = Math.min(session.strokeIndex, strokes.length - 1);
  const position = strings.strokePosition(strokeIndex + 1, strokes.length);
  const tileSize = TILE_SIZES[isShort ? 'short' : 'regular'];
  return (
    <View style={styles.prompt}>
      <View style={[joinStyles(styles, 'line', { mirrored }), { minHeight: tileSize }]}>
        {isModelVisible && <CharacterTile code={code} size={tileSize} />}
        <Text preset={isShort ? 'pinyin' : 'pinyinLarge'} maxFontSizeMultiplier={1.2}>
          {reading}
        </Text>
        <View style={styles.position}>
          <Text
            preset={isShort ? 'small' : 'caption'}
            color="secondaryText"
            align={mirrored ? 'left' : 'right'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {position}
          </Text>
          {isModelVisible && (
            <Text
              preset={isShort ? 'small' : 'bodyStrong'}
              align={mirrored ? 'left' : 'right'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
            >
              {strokeName(strokes[strokeIndex].kind)}
            </Text>
          )}
        </View>
      </View>
      <ProgressSegments segmentColors={strokes.map((_, index) => getSegmentColor(session, index))} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.small },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  mirrored: { flexDirection: 'row-reverse' },
  position: { flex: 1 },
});
