import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { colors, radii, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  icon: IconShape;
  title: string;
  message?: string;
  action?: Action;
}

/** An empty or error state, with the step to take next. */
export function StateView({ icon, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon shape={icon} color="accent" size={30} />
      </View>
      <Text preset="title" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text preset="caption" color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function LoadingView(): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible color={colors.accent} aria-label={strings.loading} />
    </View>
  );
}

export function LoadErrorView({ onRetry }: { onRetry: () => void }): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <StateView
      icon={TriangleAlert}
      title={strings.loadFailedTitle}
      message={strings.loadFailedMessage}
      action={{ label: strings.retry, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
  },
  badge: {
    padding: 18,
    marginBottom: spacing.small,
    backgroundColor: colors.tint,
    borderRadius: radii.round,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 168, marginTop: spacing.medium },
});
