import type { SearchResult } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Separator } from '../../components/Row';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { Text } from '../../components/Text';
import { commonStrings } from '../../locales/common';
import { searchStrings } from '../../locales/search';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { CharacterRow } from '../characters/CharacterRow';

interface RowProps extends SearchResult {
  onOpen: (code: string) => void;
}

/** Memoised, so that a row that survives a keystroke or a scroll is not rendered again. */
const ResultRow = memo(function ResultRow({ code, reading, totalStrokes, onOpen }: RowProps): ReactNode {
  const { strokeCount } = useStrings(commonStrings);
  return (
    <CharacterRow
      code={code}
      reading={reading}
      value={strokeCount(totalStrokes)}
      onPress={() => onOpen(code)}
    />
  );
});

interface Props {
  results: readonly SearchResult[];
  /** True when the results follow the order of the typed text instead of frequency. */
  isInTextOrder?: boolean;
}

export function ResultList({ results, isInTextOrder }: Props): ReactNode {
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const listRef = useRef<FlatList>(null);
  const shownResults = useRef(results);

  useLayoutEffect(() => {
    shownResults.current = results;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  const openResult = useCallback(
    (openedCode: string) => {
      const items = shownResults.current.map(({ code, reading }) => ({ code, reading }));
      navigation.navigate('Character', { items, index: items.findIndex(({ code }) => code === openedCode) });
    },
    [navigation],
  );

  return (
    <FlatList
      ref={listRef}
      data={results}
      keyExtractor={(result) => result.code}
      renderItem={({ item }) => <ResultRow {...item} onOpen={openResult} />}
      ListHeaderComponent={
        <Text preset="caption" color="secondaryText" style={styles.summary}>
          {isInTextOrder ? common.characterCount(results.length) : strings.resultSummary(results.length)}
        </Text>
      }
      ItemSeparatorComponent={Separator}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.inset + 2, paddingTop: spacing.tight, paddingBottom: 6 },
});
