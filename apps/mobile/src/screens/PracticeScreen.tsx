import type { Character, WritingSession } from '@inkgrid/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { Button, ButtonRow } from '../components/Button';
import { MirroringContext } from '../components/mirroring';
import { ResourceView } from '../components/Resource';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import type { ListPosition } from '../features/characters/listPosition';
import { useCharacter } from '../features/characters/useCharacter';
import { type PracticeOptions, PracticePad } from '../features/practice/PracticePad';
import { AttemptResult } from '../features/results/AttemptResult';
import { useSettings } from '../features/settings/useSettings';
import { characterStrings } from '../locales/character';
import { commonStrings } from '../locales/common';
import { practiceStrings } from '../locales/practice';
import { useStrings } from '../locales/stringTable';

export function PracticeScreen({ route: { params } }: StaticScreenProps<ListPosition>): ReactNode {
  const strings = useStrings(practiceStrings);
  const common = useStrings(commonStrings);
  const { strokeDataUnavailable } = useStrings(characterStrings);
  const navigation = useNavigation();
  const { grid, mode, leftHanded } = useSettings();
  const [options, setOptions] = useState<PracticeOptions>({ grid, mode });
  const [{ index, attemptKey }, setPosition] = useState({ index: params.index, attemptKey: 0 });
  const [completedSession, setCompletedSession] = useState<WritingSession | null>(null);
  const { items } = params;
  const item = items[index];
  const resource = useCharacter(item.code);

  function beginAttempt(itemIndex: number): void {
    setPosition({ index: itemIndex, attemptKey: attemptKey + 1 });
    setCompletedSession(null);
  }

  const nextAction =
    index + 1 < items.length
      ? { label: strings.next, onPress: () => beginAttempt(index + 1) }
      : { label: common.done, onPress: () => navigation.goBack() };

  function renderContent(character: Character | null): ReactNode {
    if (!character?.glyph)
      return (
        <StateView icon={PencilOff} title={strokeDataUnavailable} message={item.code} action={nextAction} />
      );
    const { strokes } = character.glyph;
    if (completedSession) {
      return (
        <AttemptResult
          character={character}
          strokes={strokes}
          results={completedSession.results}
          grid={completedSession.options.grid}
        />
      );
    }
    return (
      <PracticePad
        key={attemptKey}
        item={item}
        reading={item.reading ?? character.pinyin[0]}
        strokes={strokes}
        options={options}
        onChangeOptions={setOptions}
        onComplete={setCompletedSession}
        onRestart={() => beginAttempt(index)}
      />
    );
  }

  return (
    <Screen
      title={common.practise}
      leading="close"
      trailing={items.length > 1 ? `${index + 1} / ${items.length}` : undefined}
      footer={
        completedSession && (
          <MirroringContext value={leftHanded}>
            <ButtonRow>
              <Button
                variant="secondary"
                icon={RotateCcw}
                label={strings.retry}
                onPress={() => beginAttempt(index)}
              />
              <Button {...nextAction} />
            </ButtonRow>
          </MirroringContext>
        )
      }
    >
      <ResourceView resource={resource}>{renderContent}</ResourceView>
    </Screen>
  );
}
