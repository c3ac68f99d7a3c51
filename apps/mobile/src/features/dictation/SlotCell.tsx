import type { Slot } from '@inkgrid/core';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { typography } from '../../theme/tokens';
import { SlotTile } from './SlotTile';

/** At this ratio the longest syllable, `chuáng`, is as wide as its cell. */
const PINYIN_FONT_RATIO = 0.3;
const PINYIN_LINE_HEIGHT_RATIO = 1.45;

interface Props {
  slot: Slot;
  size: number;
  tileRef?: Ref<View>;
}

/** One syllable of a prompt over its cell. */
export function SlotCell({ slot, size, tileRef }: Props): ReactNode {
  const fontSize = Math.min(typography.pinyin.fontSize, Math.round(size * PINYIN_FONT_RATIO));
  return (
    <View style={[styles.cell, { width: size }]}>
      <Text
        preset="pinyin"
        color={slot.state === 'target' ? 'primary' : 'secondaryText'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ width: 2 * size, fontSize, lineHeight: Math.ceil(fontSize * PINYIN_LINE_HEIGHT_RATIO) }}
      >
        {slot.syllable || '\u00a0'}
      </Text>
      <SlotTile ref={tileRef} slot={slot} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
});
