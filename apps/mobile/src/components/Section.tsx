import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text preset="caption" color="secondaryText" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
      {footer !== undefined && (
        <Text preset="small" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { paddingHorizontal: 2, paddingTop: spacing.tight },
  footer: { paddingHorizontal: 2 },
});
