import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { LIST_CONTENT_STYLE, Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useAppSelector } from '../features/appState/hooks';
import { WordListRow } from '../features/wordLists/WordListRow';
import { selectWordLists } from '../features/wordLists/wordListsSlice';
import { useStrings } from '../locales/stringTable';
import { wordListStrings } from '../locales/wordLists';
import { spacing } from '../theme/tokens';

export function WordListsScreen(): ReactNode {
  const strings = useStrings(wordListStrings);
  const navigation = useNavigation();
  const wordLists = useAppSelector(selectWordLists);
  const createAction = { label: strings.create, onPress: () => navigation.navigate('WordListEditor') };
  return (
    <Screen title={strings.title} footer={wordLists.length > 0 && <Button icon={Plus} {...createAction} />}>
      <FlatList
        data={wordLists}
        renderItem={({ item }) => (
          <Card isPadded={false}>
            <WordListRow
              wordList={item}
              onPress={() => navigation.navigate('WordList', { wordListId: item.id })}
            />
          </Card>
        )}
        ListEmptyComponent={
          <StateView
            icon={ClipboardPaste}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={createAction}
          />
        }
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.inset, paddingTop: spacing.tight },
});
