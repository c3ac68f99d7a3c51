import { MAX_WORD_COUNT, type Word } from '@inkgrid/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScrollColumn } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import { MAX_NAME_CHARACTER_COUNT, validateListName } from './listName';
import { LongPhrases } from './LongPhrases';
import { UnwritableNotice } from './UnwritableNotice';
import { WordChips } from './WordChips';
import { type Draft, listDraftWords, type LongPhrase } from './wordListDraft';

interface Props {
  title: string;
  name: string;
  draft: Draft;
  onChangeName: (name: string) => void;
  onToggleWord: (word: Word) => void;
  onSplitPhrase: (phrase: LongPhrase) => void;
  onAddWords: () => void;
  onSave: () => void;
}

/** The editor's step that confirms the words and names the list. */
export function ConfirmationStep({ title, name, draft, ...handlers }: Props): ReactNode {
  const strings = useStrings(wordListStrings);
  const common = useStrings(commonStrings);
  const words = listDraftWords(draft);
  const leftOutWords = listDraftWords(draft, false);
  const nameErrors = { empty: strings.nameEmpty, tooLong: strings.nameTooLong(MAX_NAME_CHARACTER_COUNT) };
  const nameProblem = validateListName(name);
  const hasTooManyWords = words.length > MAX_WORD_COUNT;
  const isValid = nameProblem === null && words.length > 0 && !hasTooManyWords;

  return (
    <Screen
      title={title}
      footer={
        <>
          {hasTooManyWords && (
            <Notice tone="error" message={strings.tooManyWords(words.length, MAX_WORD_COUNT)} />
          )}
          <ButtonRow>
            <Button variant="secondary" icon={Plus} label={strings.addWords} onPress={handlers.onAddWords} />
            <Button label={common.save} isDisabled={!isValid} onPress={handlers.onSave} />
          </ButtonRow>
        </>
      }
    >
      <ScrollColumn>
        <TextField
          label={strings.nameLabel}
          defaultValue={name}
          error={nameProblem ? nameErrors[nameProblem] : undefined}
          returnKeyType="done"
          onChangeText={handlers.onChangeName}
        />
        <UnwritableNotice words={words} />
        {words.length > 0 ? (
          <Section title={strings.wordsTitle(words.length)}>
            <WordChips isIncluded words={words} onToggle={handlers.onToggleWord} />
          </Section>
        ) : (
          <Notice tone="info" message={strings.noWordsLeft} />
        )}
        <LongPhrases phrases={draft.longPhrases} onSplit={handlers.onSplitPhrase} />
        {leftOutWords.length > 0 && (
          <Section title={strings.leftOutTitle}>
            <WordChips isIncluded={false} words={leftOutWords} onToggle={handlers.onToggleWord} />
          </Section>
        )}
      </ScrollColumn>
    </Screen>
  );
}
