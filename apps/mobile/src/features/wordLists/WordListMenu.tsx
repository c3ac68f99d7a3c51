import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DestructiveRow } from '../../components/DestructiveRow';
import { Row, RowGroup } from '../../components/Row';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import type { WordList } from './wordListsSlice';

/** What can be done with a list besides writing it. */
export function WordListMenu({
  wordList,
  onDelete,
}: {
  wordList: WordList;
  onDelete: () => void;
}): ReactNode {
  const strings = useStrings(wordListStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const { id, title, words } = wordList;
  return (
    <RowGroup>
      <Row
        icon={Printer}
        title={common.makeSheet}
        onPress={() => navigation.navigate('SheetBuilder', { prefill: { title, words } })}
      />
      <Row
        icon={Pencil}
        title={strings.edit}
        onPress={() => navigation.navigate('WordListEditor', { wordListId: id })}
      />
      <DestructiveRow
        icon={Trash}
        title={strings.deleteList}
        confirmation={{
          title: strings.deleteTitle(title),
          message: strings.deleteMessage,
          confirmLabel: common.delete,
        }}
        onConfirm={onDelete}
      />
    </RowGroup>
  );
}
