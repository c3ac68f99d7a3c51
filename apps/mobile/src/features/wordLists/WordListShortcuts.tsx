import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import { useAppSelector } from '../appState/hooks';
import { selectWordLists } from './wordListsSlice';

/** The way into a new list and into the saved ones. */
export function WordListShortcuts(): ReactNode {
  const strings = useStrings(wordListStrings);
  const navigation = useNavigation();
  const listCount = useAppSelector((state) => selectWordLists(state).length);
  return (
    <Section title={strings.title}>
      <RowGroup>
        <Row
          icon={ClipboardPaste}
          title={strings.create}
          subtitle={strings.createHint}
          onPress={() => navigation.navigate('WordListEditor')}
        />
        <Row
          icon={ListChecks}
          title={strings.allLists}
          value={strings.listCount(listCount)}
          onPress={() => navigation.navigate('WordLists')}
        />
      </RowGroup>
    </Section>
  );
}
