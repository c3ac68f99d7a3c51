import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Row, RowGroup } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { MAX_TEST_ITEM_COUNT, MIN_TEST_ITEM_COUNT, type TestSource } from './testsSlice';
import type { TestPool } from './useTestPool';

interface Props {
  sourceType: TestSource['type'];
  pool: TestPool | null;
  count: number;
  onChange: (count: number) => void;
}

/** The question count, or the reason why the source cannot give a test. */
export function QuestionCountField({ sourceType, pool, count, onChange }: Props): ReactNode {
  const strings = useStrings(testStrings);
  if (!pool) return sourceType === 'wordList' && <Notice tone="info" message={strings.noWordLists} />;
  const itemCount = pool.items.length;
  if (itemCount === 0)
    return (
      <Notice tone="info" message={sourceType === 'favorites' ? strings.noFavorites : strings.noCharacters} />
    );
  if (itemCount < MIN_TEST_ITEM_COUNT)
    return <Notice tone="info" message={strings.tooFewCharacters(itemCount, MIN_TEST_ITEM_COUNT)} />;
  return (
    <RowGroup>
      <Row
        title={strings.countLabel}
        subtitle={strings.countHint(itemCount)}
        trailing={
          <Stepper
            label={strings.countLabel}
            value={Math.min(count, itemCount)}
            minimum={MIN_TEST_ITEM_COUNT}
            maximum={Math.min(MAX_TEST_ITEM_COUNT, itemCount)}
            onChange={onChange}
          />
        }
      />
    </RowGroup>
  );
}
