import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ResourceView } from '../components/Resource';
import { Column, Screen } from '../components/Screen';
import { LevelSelector } from '../features/levels/LevelSelector';
import { LevelSummary } from '../features/levels/LevelSummary';
import { useLevelItems } from '../features/levels/useLevelItems';
import { useAppSelector } from '../features/appState/hooks';
import { CharacterGrid } from '../features/lists/CharacterGrid';
import { ListActions } from '../features/lists/ListActions';
import { selectActiveProfile } from '../features/profiles/profilesSlice';
import { useSettings } from '../features/settings/useSettings';
import { levelStrings } from '../locales/levels';
import { useStrings } from '../locales/stringTable';
import { spacing } from '../theme/tokens';

export function LevelListsScreen(): ReactNode {
  const strings = useStrings(levelStrings);
  const { homeLevelId } = useSettings();
  const hasGrade = useAppSelector((state) => selectActiveProfile(state)?.grade !== null);
  const [levelId, setLevelId] = useState(hasGrade ? 'primary' : homeLevelId);
  const resource = useLevelItems(levelId);
  return (
    <Screen
      title={strings.title}
      footer={resource.status === 'ready' && <ListActions items={resource.value} />}
    >
      <Column style={styles.selector}>
        <LevelSelector levelId={levelId} onChange={setLevelId} />
      </Column>
      <ResourceView resource={resource}>
        {(items) => <CharacterGrid items={items} header={<LevelSummary levelId={levelId} items={items} />} />}
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { gap: spacing.small, paddingVertical: spacing.tight },
});
