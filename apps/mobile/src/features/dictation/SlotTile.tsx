import type { Slot } from '@inkgrid/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlyphTile } from '../../components/glyph/GlyphTile';
import { Icon } from '../../components/Icon';
import { colors } from '../../theme/tokens';
import { CharacterTile } from '../characters/CharacterTile';

interface Props {
  slot: Slot;
  size: number;
  ref?: Ref<View>;
}

/** The cell of one character of a prompt. Only a given slot renders its character. */
export function SlotTile({ slot: { code, state }, size, ref }: Props): ReactNode {
  const isTarget = state === 'target';
  return (
    <View ref={ref} collapsable={false} testID={`slot-${state}`}>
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
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 2, opacity: 0.75, backgroundColor: colors.tint },
  cover: {
    position: 'absolute',
    inset: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
});
