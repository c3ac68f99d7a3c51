import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../components/Button';
import { ResourceView } from '../components/Resource';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { CharacterDetails } from '../features/characters/CharacterDetails';
import type { ListPosition } from '../features/characters/listPosition';
import { MeaningCard } from '../features/characters/MeaningCard';
import { StructureCard } from '../features/characters/StructureCard';
import { useCharacter } from '../features/characters/useCharacter';
import { MoreMeanings } from '../features/definitions/MoreMeanings';
import { FavoriteButton } from '../features/favorites/FavoriteButton';
import { HistoryLink } from '../features/progress/HistoryLink';
import { useSettings } from '../features/settings/useSettings';
import { characterStrings } from '../locales/character';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';

export function CharacterScreen({ route: { params } }: StaticScreenProps<ListPosition>): ReactNode {
  const strings = useStrings(characterStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const { grid } = useSettings();
  const item = params.items[params.index];
  const resource = useCharacter(item.code);
  const isWritable = resource.status === 'ready' && Boolean(resource.value?.glyph);

  return (
    <Screen
      title={item.code}
      trailing={isWritable && <FavoriteButton item={item} />}
      footer={
        <ButtonRow>
          <Button
            icon={PenLine}
            label={common.practise}
            isDisabled={!isWritable}
            onPress={() => navigation.navigate('Practice', params)}
          />
          <Button
            variant="secondary"
            icon={Volume2}
            label={common.dictation}
            isDisabled={!isWritable}
            onPress={() => navigation.navigate('Dictation', { items: [item] })}
          />
        </ButtonRow>
      }
    >
      <ResourceView resource={resource}>
        {(character) =>
          character ? (
            <CharacterDetails character={character} item={item} grid={grid}>
              <MeaningCard character={character} />
              <MoreMeanings code={character.code} />
              <StructureCard character={character} />
              <HistoryLink code={character.code} />
            </CharacterDetails>
          ) : (
            <StateView
              icon={SearchX}
              title={strings.unknownTitle}
              message={strings.unknownMessage}
              action={{ label: common.back, onPress: () => navigation.goBack() }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
