import { listWordItems, removeRepeatedItems } from '@inkgrid/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LIST_CONTENT_STYLE, Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useAppDispatch, useAppSelector } from '../features/appState/hooks';
import { ListActions } from '../features/lists/ListActions';
import { ListProgressBar } from '../features/lists/ListProgressBar';
import { WordCells } from '../features/textbook/WordCells';
import { WordListMenu } from '../features/wordLists/WordListMenu';
import { deleteWordList, selectWordList } from '../features/wordLists/wordListsSlice';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { wordListStrings } from '../locales/wordLists';
import { spacing } from '../theme/tokens';

/** The list is virtualised by groups of words. Two, three, four or six words a line all fill this count. */
const GROUP_WORD_COUNT = 24;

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
  const { title, words } = wordList;
  const items = removeRepeatedItems(words.flatMap(listWordItems));
  const groups = Array.from({ length: Math.ceil(words.length / GROUP_WORD_COUNT) }, (_, index) =>
    words.slice(index * GROUP_WORD_COUNT, (index + 1) * GROUP_WORD_COUNT),
  );
  return (
    <Screen
      title={title}
      trailing={strings.wordCount(words.length)}
      footer={<ListActions items={items} words={words} />}
    >
      <FlatList
        data={groups}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item: group }) => <WordCells words={group} />}
        initialNumToRender={1}
        ListHeaderComponent={<ListProgressBar items={items} />}
        ListFooterComponent={<WordListMenu wordList={wordList} onDelete={deleteList} />}
        ListFooterComponentStyle={styles.menu}
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.small, paddingHorizontal: spacing.inset, paddingTop: spacing.tight },
  menu: { paddingTop: spacing.inset },
});
