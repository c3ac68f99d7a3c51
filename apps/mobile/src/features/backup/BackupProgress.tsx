import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { backupStrings } from '../../locales/backup';
import { useStrings } from '../../locales/stringTable';
import { sizes, spacing } from '../../theme/tokens';
import type { BackupTask } from './useBackup';

/** Shows a running task. The screen cannot be left while this is mounted. */
export function BackupProgress({ task, fraction }: { task: BackupTask; fraction: number }): ReactNode {
  const strings = useStrings(backupStrings);
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  usePreventRemove(true, () => setHasTriedToLeave(true));
  useAnnouncement(hasTriedToLeave ? strings.wait : strings.tasks[task]);
  return (
    <View style={styles.progress}>
      <Text preset="display" color="primary" align="center">
        {Math.round(fraction * 100)}%
      </Text>
      <ProgressBar label={strings.tasks[task]} fraction={fraction} />
      <Text preset="title" role="heading" align="center">
        {strings.tasks[task]}
      </Text>
      <Text preset="caption" color="secondaryText" align="center">
        {strings.keepOpen}
      </Text>
      {hasTriedToLeave && <Notice tone="info" message={strings.wait} />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.large,
  },
});
