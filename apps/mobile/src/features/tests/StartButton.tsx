import { chooseTestItems } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { DiscardTestDialog } from './DiscardTestDialog';
import { MIN_TEST_ITEM_COUNT, selectRunningTest } from './testsSlice';
import { startTest } from './testThunks';
import type { TestPool } from './useTestPool';

/** Starts a test of up to `count` items, or a dictation of a pool that is too small for one. */
export function StartButton({ pool, count }: { pool: TestPool | null; count: number }): ReactNode {
  const strings = useStrings(testStrings);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasRunningTest = useAppSelector((state) => selectRunningTest(state) !== undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  const items = pool?.items ?? [];

  function beginTest(): void {
    if (pool)
      navigation.navigate('Test', {
        testId: dispatch(startTest(pool.source, chooseTestItems(items, count))),
      });
  }

  function handlePress(): void {
    // The second tap of a double tap arrives after the test has opened.
    if (!navigation.isFocused()) return;
    if (hasRunningTest) setIsConfirming(true);
    else beginTest();
  }

  if (items.length > 0 && items.length < MIN_TEST_ITEM_COUNT) {
    return (
      <Button
        icon={Volume2}
        label={strings.dictateInstead(items.length)}
        onPress={() => navigation.navigate('Dictation', { items })}
      />
    );
  }
  return (
    <>
      <Button
        variant={hasRunningTest ? 'secondary' : 'primary'}
        label={strings.start}
        isDisabled={items.length === 0}
        onPress={handlePress}
      />
      {isConfirming && (
        <DiscardTestDialog
          confirmLabel={strings.confirmReplace}
          onConfirm={beginTest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
