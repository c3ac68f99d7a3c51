import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { progressStrings } from '../../locales/progress';
import { useStrings } from '../../locales/stringTable';
import { useAppSelector } from '../appState/hooks';
import { useDateFormatter } from '../history/useDateFormatter';
import { selectPastTests } from '../tests/testsSlice';
import { useTestSourceName } from '../tests/useTestSourceName';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

export function PastTests(): ReactNode {
  const strings = useStrings(progressStrings);
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const getSourceName = useTestSourceName();
  const tests = useAppSelector(selectPastTests);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={strings.pastTests}>
      <RowGroup>
        {tests.length === 0 && (
          <Row
            icon={ClipboardCheck}
            title={strings.noTests}
            value={strings.takeTest}
            onPress={() => navigation.navigate('TestSetup')}
          />
        )}
        {tests.slice(0, rowCount).map(({ id, source, createdAt, correct, items }) => (
          <Row
            key={id}
            icon={ClipboardCheck}
            title={getSourceName(source)}
            subtitle={formatDate(createdAt)}
            value={`${correct}/${items.length}`}
            onPress={() => navigation.navigate('TestResult', { testId: id })}
          />
        ))}
        {tests.length > rowCount && (
          <Button
            variant="link"
            label={strings.showMore}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
