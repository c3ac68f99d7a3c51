import type { ListItem, WritingSession } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinStyles } from '../../components/joinStyles';
import { useIsMirrored } from '../../components/mirroring';
import { ProgressSegments } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { characterStrings } from '../../locales/character';
import { practiceStrings } from '../../locales/practice';
import { useLanguage, useStrings } from '../../locales/stringTable';
import { type ColorName, spacing } from '../../theme/tokens';
import { CharacterTile } from '../characters/CharacterTile';
import { getMeaningText } from '../characters/getMeaningText';
import { MaskedWord } from './MaskedWord';
import { useMemoryPrompt } from './useMemoryPrompt';

const TILE_SIZES = { short: 36, regular: 60 };

function getSegmentColor(session: WritingSession, index: number): ColorName {
  if (index < session.strokeIndex) return 'success';
  if (index > session.strokeIndex) return 'ghost';
  return session.strokeMissCount > 0 ? 'error' : 'accent';
}

interface Props {
  item: ListItem;
  reading: string;
  session: WritingSession;
  isModelVisible: boolean;
}

/** Which character to write, and which stroke is due. A masked word and a meaning replace a hidden model. */
export function PracticePrompt({ item, reading, session, isModelVisible }: Props): ReactNode {
  const strings = useStrings(practiceStrings);
  const { strokeName } = useStrings(characterStrings);
  const { isShort } = useWindowLayout();
  const mirrored = useIsMirrored();
  const language = useLanguage();
  const prompt = useMemoryPrompt(item, isModelVisible);
  const align = mirrored ? 'left' : 'right';
  const { strokes } = session;
  const strokeIndex = Math.min(session.strokeIndex, strokes.length - 1);
  const position = strings.strokePosition(strokeIndex + 1, strokes.length);
  const tileSize = TILE_SIZES[isShort ? 'short' : 'regular'];
  return (
    <View style={styles.prompt}>
      <View style={[joinStyles(styles, 'line', { mirrored }), { minHeight: tileSize }]}>
        {isModelVisible && <CharacterTile code={item.code} size={tileSize} />}
        {prompt && <MaskedWord slots={prompt.slots} maxTileSize={tileSize} />}
        <Text
          preset={isShort || !isModelVisible ? 'pinyin' : 'pinyinLarge'}
          color={isModelVisible ? 'text' : 'primary'}
          maxFontSizeMultiplier={1.2}
        >
          {reading}
        </Text>
        <View style={styles.position}>
          <Text
            preset={isShort ? 'small' : 'caption'}
            color="secondaryText"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {position}
          </Text>
          {isModelVisible && (
            <Text
              preset={isShort ? 'small' : 'bodyStrong'}
              align={align}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
            >
              {strokeName(strokes[strokeIndex].kind)}
            </Text>
          )}
          {prompt && (
            <Text preset="small" align={align} numberOfLines={isShort ? 1 : 2} maxFontSizeMultiplier={1.1}>
              {getMeaningText(prompt.meaningCue, language)}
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
