import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Row, RowGroup } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { spacing } from '../../theme/tokens';
import { MAX_TEST_ITEM_COUNT, MIN_TEST_ITEM_COUNT, type TestSource } from './testsSlice';
import type { TestPool } from './useTestPool';

const PRESET_COUNTS = [5, 10, 15, 20, 30];
/** With fewer presets in range, the stepper is as quick. */
const MIN_PRESET_OPTION_COUNT = 3;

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
  const selectedCount = Math.min(count, itemCount);
  const presetOptions = PRESET_COUNTS.filter((value) => value <= itemCount).map((value) => ({
    value,
    label: String(value),
  }));
  return (
    <RowGroup>
      <Row
        title={strings.countLabel}
        subtitle={strings.countHint(itemCount)}
        trailing={
          <Stepper
            label={strings.countLabel}
            value={selectedCount}
            minimum={MIN_TEST_ITEM_COUNT}
            maximum={Math.min(MAX_TEST_ITEM_COUNT, itemCount)}
            onChange={onChange}
          />
        }
      />
      {presetOptions.length >= MIN_PRESET_OPTION_COUNT && (
        <View style={styles.presets}>
          <SegmentedControl
            label={strings.presetsLabel}
            options={presetOptions}
            value={selectedCount}
            onChange={onChange}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  presets: { padding: spacing.gap },
});
