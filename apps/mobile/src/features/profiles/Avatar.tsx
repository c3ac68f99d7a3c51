import { extractHanCharacters } from '@inkgrid/core';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, radii } from '../../theme/tokens';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;

/** A Chinese name gives its last character, since siblings share the first. */
function getInitial(name: string): string | undefined {
  return extractHanCharacters(name).at(-1) ?? LETTER_OR_DIGIT.exec(name)?.[0].toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const initial = getInitial(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initial ? (
        <Text preset="title" color="primary" maxFontSizeMultiplier={1.2}>
          {initial}
        </Text>
      ) : (
        <Icon shape={UserRound} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
});
