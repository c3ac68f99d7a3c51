import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import type { WordList } from './wordListsSlice';

const PREVIEW_WORD_COUNT = 3;

export function WordListRow({ wordList, onPress }: { wordList: WordList; onPress: () => void }): ReactNode {
  const strings = useStrings(wordListStrings);
  const { title, words } = wordList;
  const preview = words
    .slice(0, PREVIEW_WORD_COUNT)
    .map(({ text }) => text)
    .join('、');
  return (
    <Row
      icon={ListChecks}
      title={title}
      subtitle={words.length > PREVIEW_WORD_COUNT ? `${preview}…` : preview}
      value={strings.wordCount(words.length)}
      onPress={onPress}
    />
  );
}
