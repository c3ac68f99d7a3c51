import { annotateWords, findMessageWords } from '@inkgrid/core';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactNode, useCallback } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useResource } from '../../components/Resource';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { appendSource, replaceText, type SheetDraft } from './sheetDraft';
import { useLatestValue } from '../../components/useLatestValue';

interface Props {
  draft: SheetDraft;
  onRewrite: (draft: SheetDraft) => void;
}

/** Offers to reduce a pasted message to its words. It only offers, because 老师好 may be a word to practise. */
export function MessageWordsOffer({ draft, onRewrite }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  const library = useCharacterLibrary();
  const { text } = draft;
  const loadWords = useCallback(() => annotateWords(findMessageWords(text) ?? [], library), [text, library]);
  const words = useLatestValue(useResource(loadWords));
  if (!words?.length) return null;
  return (
    <>
      <Notice tone="info" message={strings.messageFound(words.length)} />
      <Button
        variant="secondary"
        icon={WandSparkles}
        label={strings.keepWords}
        onPress={() => onRewrite(appendSource(replaceText(draft, ''), { title: '', words }))}
      />
    </>
  );
}
