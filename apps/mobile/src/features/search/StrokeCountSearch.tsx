import type { SearchIndex } from '@inkgrid/core';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollColumn } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { commonStrings } from '../../locales/common';
import { searchStrings } from '../../locales/search';
import { useStrings } from '../../locales/stringTable';
import { PICKER_KEY_SIZE, PickerKey, SelectionBar } from './Picker';
import { ResultList } from './ResultList';

export function StrokeCountSearch({ index }: { index: SearchIndex }): ReactNode {
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  const [strokeCount, setStrokeCount] = useState<number | null>(null);
  const results = useMemo(
    () => (strokeCount === null ? [] : index.searchStrokeCount(strokeCount)),
    [index, strokeCount],
  );

  if (strokeCount !== null) {
    return (
      <>
        <SelectionBar
          title={common.strokeCount(strokeCount)}
          action={{ label: strings.changeCount, onPress: () => setStrokeCount(null) }}
        />
        <ResultList results={results} />
      </>
    );
  }
  return (
    <ScrollColumn>
      <Section title={strings.totalStrokes}>
        <TileGrid minTileSize={PICKER_KEY_SIZE}>
          {(size) =>
            index.listStrokeCounts().map((count) => (
              <PickerKey
                key={count}
                label={common.strokeCount(count)}
                size={size}
                onPress={() => setStrokeCount(count)}
              >
                <Text preset="title">{count}</Text>
              </PickerKey>
            ))
          }
        </TileGrid>
      </Section>
    </ScrollColumn>
  );
}
