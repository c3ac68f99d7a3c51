import type { Radical, SearchIndex } from '@inkgrid/core';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Chips } from '../../components/Chips';
import { Column, LIST_CONTENT_STYLE } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { commonStrings } from '../../locales/common';
import { searchStrings } from '../../locales/search';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { PICKER_KEY_SIZE, PickerKey, SelectionBar } from './Picker';
import { ResultList } from './ResultList';

function listForms({ radical, forms }: Radical): string {
  return [radical, ...forms].join(' ');
}

interface PickerProps {
  radicals: readonly Radical[];
  onPick: (radical: Radical) => void;
}

function RadicalPicker({ radicals, onPick }: PickerProps): ReactNode {
  const strings = useStrings(searchStrings);
  const common = useStrings(commonStrings);
  const strokeCounts = [...new Set(radicals.map((radical) => radical.strokeCount))];

  function renderKey(radical: Radical, size: number): ReactNode {
    const { attachedForm } = radical;
    const label = strings.radicalLabel(
      attachedForm ? `${attachedForm} ${radical.radical}` : listForms(radical),
    );
    const otherForms = attachedForm ? radical.radical : radical.forms.join('');
    return (
      <PickerKey key={label} label={label} size={size} onPress={() => onPick(radical)}>
        <Text preset="word">{attachedForm ?? radical.radical}</Text>
        {otherForms !== '' && (
          <Text preset="small" color="primary" align="center">
            {otherForms}
          </Text>
        )}
      </PickerKey>
    );
  }

  return (
    <FlatList
      data={strokeCounts}
      keyExtractor={String}
      initialNumToRender={3}
      renderItem={({ item: strokeCount }) => (
        <Column>
          <Section title={common.strokeCount(strokeCount)}>
            <TileGrid minTileSize={PICKER_KEY_SIZE}>
              {(size) =>
                radicals
                  .filter((each) => each.strokeCount === strokeCount)
                  .map((each) => renderKey(each, size))
              }
            </TileGrid>
          </Section>
        </Column>
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[LIST_CONTENT_STYLE, { gap: spacing.gap }]}
    />
  );
}

function RadicalResults({ index, radical }: { index: SearchIndex; radical: string }): ReactNode {
  const strings = useStrings(searchStrings);
  const [residualCount, setResidualCount] = useState<number | null>(null);
  const results = useMemo(() => index.searchRadical(radical, residualCount), [index, radical, residualCount]);
  const options = [
    { value: null, label: strings.allCounts },
    ...index.listResidualCounts(radical).map((count) => ({ value: count, label: `+${count}` })),
  ];
  return (
    <>
      <Column style={{ paddingBottom: spacing.small }}>
        <Section title={strings.residualStrokes}>
          <Chips
            isScrollable
            label={strings.residualStrokes}
            options={options}
            value={residualCount}
            onChange={setResidualCount}
          />
        </Section>
      </Column>
      <ResultList results={results} />
    </>
  );
}

export function RadicalSearch({ index }: { index: SearchIndex }): ReactNode {
  const strings = useStrings(searchStrings);
  const [radical, setRadical] = useState<Radical | null>(null);
  if (!radical) return <RadicalPicker radicals={index.listRadicals()} onPick={setRadical} />;
  return (
    <>
      <SelectionBar
        title={listForms(radical)}
        action={{ label: strings.changeRadical, onPress: () => setRadical(null) }}
      />
      <RadicalResults index={index} radical={radical.radical} />
    </>
  );
}
