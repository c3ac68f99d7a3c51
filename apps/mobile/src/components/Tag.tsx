import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/tokens';
import { Text } from './Text';

export function Tag({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.tag}>
      <Text preset="small" color="primary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.small,
    paddingVertical: 3,
    backgroundColor: colors.tint,
    borderRadius: radii.frame,
  },
});
