import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { feedbackStrings } from '../../locales/feedback';
import { progressStrings } from '../../locales/progress';
import { useStrings } from '../../locales/stringTable';
import { useAppSelector } from '../appState/hooks';
import { CharacterRow } from '../characters/CharacterRow';
import { selectMostMissedCharacters } from '../history/historySelectors';

const COLLAPSED_ROW_COUNT = 4;

export function MostMissed(): ReactNode {
  const strings = useStrings(progressStrings);
  const { reasons } = useStrings(feedbackStrings);
  const navigation = useNavigation();
  const characters = useAppSelector(selectMostMissedCharacters);
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  return (
    <Section title={strings.mostMissed}>
      <RowGroup>
        {characters.length === 0 && <Row icon={CircleCheck} title={strings.noMisses} />}
        {characters.slice(0, rowCount).map(({ code, commonestMiss, missCount, failureCount }) => (
          <CharacterRow
            key={code}
            code={code}
            subtitle={
              commonestMiss
                ? strings.commonestMiss(commonestMiss.strokeIndex + 1, reasons[commonestMiss.reason])
                : strings.forgotten
            }
            value={strings.missCount(missCount + failureCount)}
            onPress={() => navigation.navigate('CharacterHistory', { code })}
          />
        ))}
        {characters.length > rowCount && (
          <Button variant="link" label={strings.showMore} onPress={() => setRowCount(Infinity)} />
        )}
      </RowGroup>
    </Section>
  );
}
