import { getCalendarDate } from '@inkgrid/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { DiscardGuard } from '../components/DiscardGuard';
import { useAppDispatch, useAppSelector } from '../features/appState/hooks';
import { useToday } from '../features/history/useToday';
import { ConfirmationStep } from '../features/wordLists/ConfirmationStep';
import { MessageStep } from '../features/wordLists/MessageStep';
import {
  createDraft,
  type Draft,
  listDraftWords,
  splitLongPhrase,
  toggleWord,
} from '../features/wordLists/wordListDraft';
import { saveWordList, selectWordList } from '../features/wordLists/wordListsSlice';
import { useStrings } from '../locales/stringTable';
import { wordListStrings } from '../locales/wordLists';

export function WordListEditorScreen({
  route: { params },
}: StaticScreenProps<{ wordListId: string } | undefined>): ReactNode {
  const strings = useStrings(wordListStrings);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const wordList = useAppSelector((state) => params && selectWordList(state, params.wordListId));
  const { month, day } = getCalendarDate(useToday());
  const [initialFields] = useState(() => ({
    name: wordList?.title ?? strings.defaultName(month, day),
    draft: createDraft(wordList?.words ?? []),
  }));
  const [name, setName] = useState(initialFields.name);
  const [draft, setDraft] = useState(initialFields.draft);
  const [step, setStep] = useState<'message' | 'confirmation'>(wordList ? 'confirmation' : 'message');
  const [message, setMessage] = useState('');
  const [savedId, setSavedId] = useState<string | null>(null);
  const isChanged = name !== initialFields.name || draft !== initialFields.draft || message.trim() !== '';
  const title = wordList ? strings.edit : strings.create;

  // Leaves after the render in which the guard has let go.
  useEffect(() => {
    if (savedId === null) return;
    navigation.dispatch(
      params ? StackActions.pop() : StackActions.replace('WordList', { wordListId: savedId }),
    );
  }, [savedId, params, navigation]);

  function confirmDraft(nextDraft: Draft): void {
    setDraft(nextDraft);
    setMessage('');
    setStep('confirmation');
  }

  function saveDraft(): void {
    if (savedId === null)
      setSavedId(dispatch(saveWordList({ id: wordList?.id, title: name, words: listDraftWords(draft) })));
  }

  return (
    <>
      {step === 'confirmation' ? (
        <ConfirmationStep
          title={title}
          name={name}
          draft={draft}
          onChangeName={setName}
          onToggleWord={(word) => setDraft((previous) => toggleWord(previous, word))}
          onSplitPhrase={(phrase) => setDraft((previous) => splitLongPhrase(previous, phrase))}
          onAddWords={() => setStep('message')}
          onSave={saveDraft}
        />
      ) : (
        <MessageStep
          title={title}
          draft={draft}
          message={message}
          onChangeMessage={setMessage}
          onAdd={confirmDraft}
          onCancel={() => setStep('confirmation')}
        />
      )}
      <DiscardGuard hasUnsavedWork={isChanged && savedId === null} />
    </>
  );
}
