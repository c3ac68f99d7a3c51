import type { Prompt } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { describeSlots } from '../dictation/describeSlots';
import { SlotTile } from '../dictation/SlotTile';

const MAX_WORD_WIDTH = 112;
const TILE_GAP = 2;

/** A dictation's masked word, small enough to stand where the hidden model was. */
export function MaskedWord({
  slots,
  maxTileSize,
}: Pick<Prompt, 'slots'> & { maxTileSize: number }): ReactNode {
  const label = describeSlots(slots, useStrings(dictationStrings));
  const tileSize = Math.min(maxTileSize, Math.floor(MAX_WORD_WIDTH / slots.length));
  return (
    <View accessible role="img" aria-label={label} style={styles.word}>
      {slots.map((slot, index) => (
        <SlotTile key={index} slot={slot} size={tileSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', gap: TILE_GAP },
});
