import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { createOptions } from '../components/option';
import { ResourceView } from '../components/Resource';
import { Column, Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SegmentedControl } from '../components/SegmentedControl';
import { RadicalSearch } from '../features/search/RadicalSearch';
import { StrokeCountSearch } from '../features/search/StrokeCountSearch';
import { TextSearch } from '../features/search/TextSearch';
import { useSearchIndex } from '../features/search/useSearchIndex';
import { searchStrings } from '../locales/search';
import { useStrings } from '../locales/stringTable';
import { spacing } from '../theme/tokens';

type SearchMode = keyof typeof searchStrings.zh.modes;

function hasPicker(mode: SearchMode): boolean {
  return mode === 'radical' || mode === 'strokes';
}

export function SearchScreen(): ReactNode {
  const strings = useStrings(searchStrings);
  const searchIndex = useSearchIndex();
  const [mode, setMode] = useState<SearchMode>('pinyin');
  const [text, setText] = useState('');
  // The field paints each keystroke at once; the results follow when there is time.
  const query = useDeferredValue(text.trim());

  const changeMode = useCallback((nextMode: SearchMode) => {
    setMode(nextMode);
    if (!hasPicker(nextMode)) return;
    setText('');
    Keyboard.dismiss();
  }, []);
  const searchByRadical = useCallback(() => changeMode('radical'), [changeMode]);

  return (
    <Screen title={strings.title}>
      <Column style={styles.controls}>
        <SearchField
          label={strings.title}
          placeholder={strings.placeholders[mode]}
          text={text}
          onChangeText={setText}
        />
        <SegmentedControl
          label={strings.modeLabel}
          options={createOptions(strings.modes)}
          value={mode}
          onChange={changeMode}
        />
      </Column>
      <ResourceView resource={searchIndex}>
        {(index) => {
          if (query === '' && mode === 'radical') return <RadicalSearch index={index} />;
          if (query === '' && mode === 'strokes') return <StrokeCountSearch index={index} />;
          return <TextSearch index={index} query={query} onSearchByRadical={searchByRadical} />;
        }}
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.tight, paddingBottom: spacing.small },
});
