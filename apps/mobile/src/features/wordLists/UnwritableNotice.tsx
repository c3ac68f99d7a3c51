import type { Word } from '@inkgrid/core';
import { type ReactNode, useCallback } from 'react';
import { Notice } from '../../components/Notice';
import { useResource } from '../../components/Resource';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { useLatestValue } from '../../components/useLatestValue';
import { findUnwritableCodes, joinWords } from './writableItems';

/** Names the characters of `words` that have no stroke data, if there are any. */
export function UnwritableNotice({ words }: { words: readonly Word[] }): ReactNode {
  const strings = useStrings(wordListStrings);
  const library = useCharacterLibrary();
  const text = joinWords(words);
  const codes = useLatestValue(
    useResource(useCallback(() => findUnwritableCodes(library, text), [library, text])),
  );
  return codes?.length ? <Notice tone="info" message={strings.unwritableCodes(codes.join(' '))} /> : null;
}
