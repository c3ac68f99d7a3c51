import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinStyles } from '../../components/joinStyles';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWindowLayout } from '../../components/useWindowLayout';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { selectActiveProfileId } from '../profiles/profilesSlice';
import { useSettings } from '../settings/useSettings';
import { PANEL_WIDTH } from '../writing/WritingLayout';
import { StorageProblemCard } from './StorageProblemCard';
import { type StorageProblem, useStorageProblem } from './useStorageProblem';

function DismissibleBanner({ problem }: { problem: StorageProblem }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const { leftHanded } = useSettings();
  const [isDismissed, setIsDismissed] = useState(false);
  useAnnouncement(problem.title);
  if (isDismissed) return null;
  return (
    <View style={[styles.anchor, { top, left, right }]}>
      <View
        style={joinStyles(styles, 'banner', { overPanel: isLandscape, mirrored: isLandscape && leftHanded })}
      >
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
    padding: spacing.small,
    paddingTop: spacing.tight,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: sizes.listWidth, borderRadius: radii.card, boxShadow: shadows.raised },
  // In landscape the grid takes the full height, so the banner stays on the side of the writing panel.
  overPanel: { maxWidth: PANEL_WIDTH, alignSelf: 'flex-start' },
  mirrored: { alignSelf: 'flex-end' },
});
