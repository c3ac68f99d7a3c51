import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import { levelTagStrings } from '../../locales/levelTags';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';

export function LevelTags({ levels }: { levels: readonly string[] }): ReactNode {
  const strings = useStrings(levelTagStrings);
  // A preschool character is taught in primary school too, so only the earlier level is named.
  const labels = levels
    .filter((level) => level !== 'primary' || !levels.includes('pre'))
    .flatMap((level) => strings[level] ?? []);
  if (labels.length === 0) return null;
  return (
    <View style={styles.tags}>
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight, paddingTop: spacing.small },
});
