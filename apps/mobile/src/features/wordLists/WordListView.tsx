import { type ReactNode, useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ResourceView, useResource } from '../../components/Resource';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import { spacing } from '../../theme/tokens';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { ListActions } from '../lists/ListActions';
import { ListProgressBar } from '../lists/ListProgressBar';
import { WordCells } from '../textbook/WordCells';
import { UnwritableNotice } from './UnwritableNotice';
import { WordListMenu } from './WordListMenu';
import type { WordList } from './wordListsSlice';
import { loadWritableItems } from './writableItems';

/** The list is virtualised by groups of words. Two, three, four or six words a line all fill this count. */
const GROUP_WORD_COUNT = 24;

/** A saved list. Practice and progress count only its characters with stroke data. */
export function WordListView({
  wordList,
  onDelete,
}: {
  wordList: WordList;
  onDelete: () => void;
}): ReactNode {
  const strings = useStrings(wordListStrings);
  const library = useCharacterLibrary();
  const { title, words } = wordList;
  const resource = useResource(useCallback(() => loadWritableItems(library, words), [library, words]));
  const items = resource.status === 'ready' ? resource.value : [];
  const groups = Array.from({ length: Math.ceil(words.length / GROUP_WORD_COUNT) }, (_, index) =>
    words.slice(index * GROUP_WORD_COUNT, (index + 1) * GROUP_WORD_COUNT),
  );
  return (
    <Screen
      title={title}
      trailing={strings.wordCount(words.length)}
      footer={items.length > 0 && <ListActions items={items} words={words} />}
    >
      <ResourceView resource={resource}>
        {() => (
          <FlatList
            data={groups}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item: group }) => <WordCells words={group} />}
            initialNumToRender={1}
            ListHeaderComponent={items.length > 0 ? <ListProgressBar items={items} /> : null}
            ListFooterComponent={
              <>
                <UnwritableNotice words={words} />
                <WordListMenu wordList={wordList} onDelete={onDelete} />
              </>
            }
            ListFooterComponentStyle={styles.menu}
            contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.small, paddingHorizontal: spacing.inset, paddingTop: spacing.tight },
  menu: { gap: spacing.gap, paddingTop: spacing.inset },
});
