import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useAppDispatch, useAppSelector } from '../features/appState/hooks';
import { deleteWordList, selectWordList } from '../features/wordLists/wordListsSlice';
import { WordListView } from '../features/wordLists/WordListView';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { wordListStrings } from '../locales/wordLists';

export function WordListScreen({ route: { params } }: StaticScreenProps<{ wordListId: string }>): ReactNode {
  const strings = useStrings(wordListStrings);
  const common = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const wordList = useAppSelector((state) => selectWordList(state, params.wordListId));

  function deleteList(): void {
    navigation.goBack();
    dispatch(deleteWordList(params.wordListId));
  }

  if (!wordList) {
    return (
      <Screen title={strings.title}>
        <StateView
          icon={ListX}
          title={strings.missingTitle}
          action={{ label: common.back, onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return <WordListView wordList={wordList} onDelete={deleteList} />;
}
