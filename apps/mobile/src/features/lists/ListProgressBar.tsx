import type { ListItem } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { useListProgress } from './useListProgress';

export function ListProgressBar({ items }: { items: readonly ListItem[] }): ReactNode {
  const strings = useStrings(commonStrings);
  const { wellWrittenCount } = useListProgress(items);
  const label = strings.wellWrittenCount(wellWrittenCount, items.length);
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar label={label} fraction={wellWrittenCount / items.length} color="success" />
      </View>
      <Text preset="small" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  bar: { flex: 1 },
});
