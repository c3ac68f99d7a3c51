import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { ResourceView } from '../../components/Resource';
import { Screen } from '../../components/Screen';
import { commonStrings } from '../../locales/common';
import { practiceStrings } from '../../locales/practice';
import { useStrings } from '../../locales/stringTable';
import { useCharacter } from '../characters/useCharacter';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { AttemptResult } from '../results/AttemptResult';
import { useSettings } from '../settings/useSettings';
import type { Answer } from './answer';

/** The screen that ends the dictation of one character. */
export function SingleResultView({ answer, onRetry }: { answer: Answer; onRetry: () => void }): ReactNode {
  const common = useStrings(commonStrings);
  const { retry } = useStrings(practiceStrings);
  const navigation = useNavigation();
  const { grid } = useSettings();
  const resource = useCharacter(answer.item.code);
  return (
    <Screen
      title={common.dictation}
      leading="close"
      trailing={<FavoriteButton item={answer.item} />}
      footer={
        <ButtonRow>
          <Button variant="secondary" icon={RotateCcw} label={retry} onPress={onRetry} />
          <Button label={common.done} onPress={() => navigation.goBack()} />
        </ButtonRow>
      }
    >
      <ResourceView resource={resource}>
        {(character) =>
          character?.glyph && (
            <AttemptResult
              character={character}
              strokes={character.glyph.strokes}
              results={answer.strokeResults}
              grid={grid}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
