import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { recoveryStrings } from '../../locales/recovery';
import { useStrings } from '../../locales/stringTable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import type { StorageProblem } from './useStorageProblem';
import { useStorageRetry } from './useStorageRetry';

interface Props {
  problem: StorageProblem;
  onDismiss?: () => void;
}

export function StorageProblemCard({ problem, onDismiss }: Props): ReactNode {
  const strings = useStrings(recoveryStrings);
  const { buttonProps, failureMessage } = useStorageRetry();
  return (
    <View style={styles.card}>
      <View accessible role="alert" style={styles.texts}>
        <View style={styles.heading}>
          <Icon shape={CircleAlert} color="error" size={sizes.smallIcon} />
          <Text preset="bodyStrong" color="error" style={styles.fill}>
            {problem.title}
          </Text>
        </View>
        <Text preset="caption">{problem.message}</Text>
      </View>
      <View style={styles.actions}>
        <Text preset="captionStrong" color="error" style={styles.fill}>
          {failureMessage}
        </Text>
        {onDismiss && <Button variant="link" label={strings.later} onPress={onDismiss} />}
        <Button variant="link" {...buttonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.medium,
    paddingHorizontal: 14,
    backgroundColor: colors.errorTint,
    borderWidth: 1,
    borderColor: colors.error,
    borderRadius: radii.card,
  },
  texts: { gap: spacing.tight },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
});
