import type { SearchResult } from '@inkgrid/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Separator } from '../../components/Row';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { Text } from '../../components/Text';
import { commonStrings } from '../../locales/common';
import { searchStrings } from '../../locales/search';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { CharacterRow } from '../characters/CharacterRow';

interface Props {
  results: readonly SearchResult[];
  /** True when the results follow the order of the typed text instead of frequency. */
  isInTextOrder?: boolean;
}

export function ResultList({ results, isInTextOrder }: Props): ReactNode {
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();

  function openResult(index: number): void {
    const items = results.map(({ code, reading }) => ({ code, reading }));
    navigation.navigate('Character', { items, index });
  }

  return (
    <FlatList
      data={results}
      keyExtractor={(result) => result.code}
      renderItem={({ item, index }) => (
        <CharacterRow
          code={item.code}
          reading={item.reading}
          value={common.strokeCount(item.totalStrokes)}
          onPress={() => openResult(index)}
        />
      )}
      ListHeaderComponent={
        <Text preset="caption" color="secondaryText" style={styles.summary}>
          {isInTextOrder ? common.characterCount(results.length) : strings.resultSummary(results.length)}
        </Text>
      }
      ItemSeparatorComponent={Separator}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.inset + 2, paddingTop: spacing.tight, paddingBottom: 6 },
});
