import { MAX_WORD_COUNT } from '@inkgrid/core';
import { type ReactNode, useState } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Screen, ScrollColumn } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { addMessage, type MessageRefusal } from './addMessage';
import type { Draft } from './wordListDraft';

function describeRefusal(refusal: MessageRefusal, strings: typeof wordListStrings.zh): string {
  if (refusal.status === 'tooManyWords') return strings.tooManyWords(refusal.wordCount, MAX_WORD_COUNT);
  return refusal.status === 'tooLong' ? strings.messageTooLong : strings.noWordsFound;
}

interface Props {
  title: string;
  draft: Draft;
  message: string;
  onChangeMessage: (message: string) => void;
  onAdd: (draft: Draft) => void;
  /** Returns to the draft's words. Not offered while there are none. */
  onCancel: () => void;
}

/** The editor's step that takes the teacher's message. */
export function MessageStep({ title, draft, message, onChangeMessage, onAdd, onCancel }: Props): ReactNode {
  const strings = useStrings(wordListStrings);
  const common = useStrings(commonStrings);
  const library = useCharacterLibrary();
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function findWords(): Promise<void> {
    setIsBusy(true);
    const result = await addMessage(draft, message, library).catch(() => null);
    setIsBusy(false);
    if (result?.status === 'ok') onAdd(result.draft);
    else setError(result ? describeRefusal(result, strings) : strings.readingFailed);
  }

  return (
    <Screen
      title={title}
      footer={
        <ButtonRow>
          {draft.candidates.length > 0 && (
            <Button variant="secondary" label={common.cancel} onPress={onCancel} />
          )}
          <Button label={strings.findWords} isBusy={isBusy} onPress={() => void findWords()} />
        </ButtonRow>
      }
    >
      <ScrollColumn>
        <TextField
          multiline
          autoFocus
          numberOfLines={6}
          label={strings.messageLabel}
          placeholder={strings.messagePlaceholder}
          hint={strings.messageHint}
          error={error}
          defaultValue={message}
          onChangeText={(text) => {
            setError(undefined);
            onChangeMessage(text);
          }}
        />
      </ScrollColumn>
    </Screen>
  );
}
