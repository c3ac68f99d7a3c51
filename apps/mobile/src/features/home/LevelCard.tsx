import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ResourceView } from '../../components/Resource';
import { homeStrings } from '../../locales/home';
import { levelStrings } from '../../locales/levels';
import { useStrings } from '../../locales/stringTable';
import { useLevelItems } from '../levels/useLevelItems';
import { ListActions } from '../lists/ListActions';
import { ListProgressBar } from '../lists/ListProgressBar';
import { useSettings } from '../settings/useSettings';
import { StudyCard } from './StudyCard';

export function LevelCard(): ReactNode {
  const strings = useStrings(homeStrings);
  const levels = useStrings(levelStrings);
  const navigation = useNavigation();
  const { homeLevelId } = useSettings();
  const resource = useLevelItems(homeLevelId);
  const openLevelLists = (): void => navigation.navigate('LevelLists');
  return (
    <ResourceView resource={resource}>
      {(items) => (
        <StudyCard
          overline={levels.title}
          title={levels.levelName(homeLevelId)}
          changeAction={{ label: strings.changeLevel, onPress: openLevelLists }}
          items={items}
          onShowAll={openLevelLists}
        >
          <ListProgressBar items={items} />
          <ListActions items={items} />
        </StudyCard>
      )}
    </ResourceView>
  );
}
