import type { Slot } from '@inkgrid/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlyphTile } from '../../components/glyph/GlyphTile';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, typography } from '../../theme/tokens';
import { CharacterTile } from '../characters/CharacterTile';

/** At this ratio the longest syllable, `chuáng`, is as wide as its cell. */
const PINYIN_FONT_RATIO = 0.3;
const PINYIN_LINE_HEIGHT_RATIO = 1.45;

interface Props {
  slot: Slot;
  size: number;
  tileRef?: Ref<View>;
}

/** One syllable of a prompt over its cell. Only a given slot renders its character. */
export function SlotCell({ slot: { code, syllable, state }, size, tileRef }: Props): ReactNode {
  const isTarget = state === 'target';
  const fontSize = Math.min(typography.pinyin.fontSize, Math.round(size * PINYIN_FONT_RATIO));
  return (
    <View style={[styles.cell, { width: size }]}>
      <Text
        preset="pinyin"
        color={isTarget ? 'primary' : 'secondaryText'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ width: 2 * size, fontSize, lineHeight: Math.ceil(fontSize * PINYIN_LINE_HEIGHT_RATIO) }}
      >
        {syllable || '\u00a0'}
      </Text>
      <View ref={tileRef} collapsable={false} testID={`slot-${state}`}>
        {state === 'given' ? (
          <CharacterTile code={code} size={size} />
        ) : (
          <GlyphTile size={size} emphasis={isTarget ? 'accent' : undefined} />
        )}
        {isTarget && <View style={styles.tint} />}
        {state === 'covered' && (
          <View style={styles.cover}>
            <Icon shape={Check} color="secondaryText" size={size / 2} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  tint: { position: 'absolute', inset: 2, opacity: 0.75, backgroundColor: colors.tint },
  cover: {
    position: 'absolute',
    inset: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
});
