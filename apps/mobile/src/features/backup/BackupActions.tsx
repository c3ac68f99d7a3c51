import FolderOpen from 'lucide-react-native/icons/folder-open';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconShape } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { backupStrings } from '../../locales/backup';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { MAX_BACKUP_BYTES, MAX_BACKUP_PROFILE_COUNT } from './backupFormat';
import type { BackupState } from './useBackup';

const LIMITS = { megabytes: MAX_BACKUP_BYTES / 2 ** 20, profileCount: MAX_BACKUP_PROFILE_COUNT };

interface ActionCardProps {
  icon: IconShape;
  title: string;
  message: string;
  children: ReactNode;
}

function ActionCard({ icon, title, message, children }: ActionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon shape={icon} color="accent" />
        <Text preset="title" role="heading">
          {title}
        </Text>
      </View>
      <Text preset="caption" color="secondaryText">
        {message}
      </Text>
      {children}
    </Card>
  );
}

type Outcome = ComponentProps<typeof Notice>;

function describeOutcome(state: BackupState, strings: typeof backupStrings.zh): Outcome | null {
  if (state.status === 'failed') {
    const title = state.operation === 'backUp' ? strings.backUpFailed : strings.restoreFailed;
    return { tone: 'error', title, message: strings.failures(LIMITS)[state.reason] };
  }
  if (state.status !== 'shared') return null;
  // The share sheet does not report whether the user saved the file, so this is not shown as a success.
  return state.isComplete
    ? { tone: 'info', title: strings.createdTitle, message: strings.createdMessage }
    : { tone: 'error', title: strings.incompleteTitle, message: strings.incompleteMessage };
}

interface Props {
  state: BackupState;
  /** Absent when there is no profile to back up. */
  onShare?: () => void;
  onPick: () => void;
}

/** The two actions, under the outcome of the last one. */
export function BackupActions({ state, onShare, onPick }: Props): ReactNode {
  const strings = useStrings(backupStrings);
  const outcome = describeOutcome(state, strings);
  useAnnouncement(outcome?.message);
  return (
    <>
      {outcome && <Notice {...outcome} />}
      {onShare && (
        <ActionCard icon={Archive} title={strings.backUpTitle} message={strings.backUpMessage}>
          <Button icon={Share} label={strings.share} onPress={onShare} />
        </ActionCard>
      )}
      <Section footer={strings.sizeLimit(LIMITS.megabytes)}>
        <ActionCard icon={ArchiveRestore} title={strings.restoreTitle} message={strings.restoreMessage}>
          <Button
            variant={onShare ? 'secondary' : 'primary'}
            icon={FolderOpen}
            label={strings.pick}
            onPress={onPick}
          />
        </ActionCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.inset },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
