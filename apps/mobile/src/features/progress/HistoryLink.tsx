import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../../components/Row';
import { progressStrings } from '../../locales/progress';
import { useStrings } from '../../locales/stringTable';
import { useAppSelector } from '../appState/hooks';
import { selectCharacterTotals } from '../history/historySelectors';

/** Leads to a character's past attempts, once it has any. */
export function HistoryLink({ code }: { code: string }): ReactNode {
  const strings = useStrings(progressStrings);
  const navigation = useNavigation();
  const attemptCount = useAppSelector((state) => selectCharacterTotals(state)[code]?.attemptCount);
  if (!attemptCount) return null;
  return (
    <RowGroup>
      <Row
        icon={History}
        title={strings.historyLink}
        value={strings.attemptCount(attemptCount)}
        onPress={() => navigation.navigate('CharacterHistory', { code })}
      />
    </RowGroup>
  );
}
