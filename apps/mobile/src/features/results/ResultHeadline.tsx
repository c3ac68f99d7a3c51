import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface Props {
  title: string;
  detail?: string;
  /** The large figure. */
  children: ReactNode;
}

export function ResultHeadline({ title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.headline}>
      {children}
      <View style={styles.texts}>
        <Text preset="title" role="heading" align="right">
          {title}
        </Text>
        {detail !== undefined && (
          <Text preset="caption" color="secondaryText" align="right" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
