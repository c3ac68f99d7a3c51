import { type ListItem, removeRepeatedItems } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TileGrid } from '../../components/TileGrid';
import { commonStrings } from '../../locales/common';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { CharacterCell } from '../lists/CharacterCell';
import { type Answer, isPassingAnswer } from './answer';
import { FailureCard } from './FailureCard';
import { ResultSummary } from './ResultSummary';

const MIN_TILE_SIZE = 52;

function listItems(answers: readonly Answer[]): ListItem[] {
  return removeRepeatedItems(answers.map(({ item }) => item));
}

function ResultActions({ failedItems: items }: { failedItems: readonly ListItem[] }): ReactNode {
  const strings = useStrings(dictationStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  if (items.length === 0) return <Button label={common.done} onPress={() => navigation.goBack()} />;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={common.makeSheet}
        onPress={() => navigation.navigate('SheetBuilder', { prefill: { title: strings.sheetTitle, items } })}
      />
      <Button
        label={strings.practiseFailures}
        onPress={() => navigation.navigate('Practice', { items, index: 0 })}
      />
    </ButtonRow>
  );
}

function PassedCharacters({ items }: { items: readonly ListItem[] }): ReactNode {
  const strings = useStrings(dictationStrings);
  if (items.length === 0) return null;
  return (
    <Section title={strings.passesTitle}>
      <Card>
        <TileGrid minTileSize={MIN_TILE_SIZE}>
          {(tileSize) =>
            items.map((item, index) => (
              <CharacterCell key={item.code} items={items} index={index} size={tileSize} />
            ))
          }
        </TileGrid>
      </Card>
    </Section>
  );
}

interface Props {
  title: string;
  answers: readonly Answer[];
  /** Shown under the verdict. */
  detail?: string;
  skippedCodes?: readonly string[];
}

/** The screen that ends a dictation or a test. */
export function ResultView({ title, answers, detail, skippedCodes = [] }: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const navigation = useNavigation();
  const failures = answers.filter((answer) => !isPassingAnswer(answer));
  const failedItems = listItems(failures);

  function openCharacter(code: string): void {
    const index = failedItems.findIndex((item) => item.code === code);
    navigation.navigate('Character', { items: failedItems, index });
  }

  return (
    <Screen title={title} leading="close" footer={<ResultActions failedItems={failedItems} />}>
      <FlatList
        data={failures}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item: answer }) => (
          <FailureCard answer={answer} onPress={() => openCharacter(answer.item.code)} />
        )}
        ListHeaderComponent={
          <>
            <ResultSummary
              correctCount={answers.length - failures.length}
              totalCount={answers.length}
              detail={detail}
            />
            {skippedCodes.length > 0 && (
              <Notice tone="info" message={strings.skippedCharacters(skippedCodes.join(' '))} />
            )}
          </>
        }
        ListFooterComponent={<PassedCharacters items={listItems(answers.filter(isPassingAnswer))} />}
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.inset },
});
