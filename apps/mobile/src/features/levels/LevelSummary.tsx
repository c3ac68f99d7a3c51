import type { LevelId, ListItem } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { levelStrings } from '../../locales/levels';
import { useStrings } from '../../locales/stringTable';
import { sizes, spacing } from '../../theme/tokens';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { ListProgressBar } from '../lists/ListProgressBar';
import { selectActiveProfile, selectCurrentLesson } from '../profiles/profilesSlice';
import { setCurrentLesson } from '../profiles/profileThunks';
import { updateSettings } from '../settings/settingsSlice';
import { useSettings } from '../settings/useSettings';
import { getLevelGroup } from './LevelSelector';

/** Only a profile without a grade has a level on Home; the others have a lesson. */
function HomeLevelControl({ levelId }: { levelId: LevelId }): ReactNode {
  const strings = useStrings(levelStrings);
  const dispatch = useAppDispatch();
  const hasGrade = useAppSelector((state) => selectActiveProfile(state)?.grade !== null);
  const hasLesson = useAppSelector(selectCurrentLesson) !== null;
  const { homeLevelId } = useSettings();

  function showOnHome(): void {
    dispatch(setCurrentLesson(null));
    dispatch(updateSettings({ homeLevelId: levelId }));
  }

  if (hasGrade) return null;
  if (!hasLesson && homeLevelId === levelId) return <Tag label={strings.isOnHome} />;
  return <Button variant="link" label={strings.showOnHome} onPress={showOnHome} />;
}

export function LevelSummary({
  levelId,
  items,
}: {
  levelId: LevelId;
  items: readonly ListItem[];
}): ReactNode {
  const strings = useStrings(levelStrings);
  return (
    <Column style={styles.summary}>
      <View style={styles.heading}>
        <Text preset="subhead" role="heading" style={styles.title}>
          {strings.levelName(levelId)}
        </Text>
        <HomeLevelControl levelId={levelId} />
      </View>
      <Text preset="small" color="secondaryText" style={styles.description}>
        {strings.descriptions[getLevelGroup(levelId)]}
      </Text>
      <ListProgressBar items={items} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0 },
  heading: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  description: { marginTop: -spacing.small, marginBottom: spacing.small },
});
