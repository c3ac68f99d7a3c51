import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../components/useAnnouncement';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { selectActiveProfileId } from '../profiles/profilesSlice';
import { StorageProblemCard } from './StorageProblemCard';
import { type StorageProblem, useStorageProblem } from './useStorageProblem';

function DismissibleBanner({ problem }: { problem: StorageProblem }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  useAnnouncement(problem.title);
  if (isDismissed) return null;
  return (
    <View style={[styles.anchor, { top: top + spacing.tight }]}>
      <View style={styles.banner}>
        <StorageProblemCard problem={problem} onDismiss={() => setIsDismissed(true)} />
      </View>
    </View>
  );
}

/**
 * Reports a storage problem over any screen. It floats and is not modal, so that it neither moves the
 * writing grid nor cancels a stroke. First run reports problems in its own layout.
 */
export function StorageBanner(): ReactNode {
  const problem = useStorageProblem();
  const hasProfile = useAppSelector(selectActiveProfileId) !== null;
  return problem && hasProfile && <DismissibleBanner key={problem.id} problem={problem} />;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.small,
    right: spacing.small,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: sizes.listWidth, borderRadius: radii.card, boxShadow: shadows.raised },
});
