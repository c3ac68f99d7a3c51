import { loadSheetCharacters, type SheetCharacter } from '@inkgrid/core';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useResource } from '../../components/Resource';
import { Section } from '../../components/Section';
import { LoadErrorView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { colors, radii, spacing } from '../../theme/tokens';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { replaceReading, type SheetDraft } from './sheetDraft';
import { summarizeParts } from './summarizeParts';
import { useLatestValue } from '../../components/useLatestValue';

const MIN_TILE_WIDTH = 50;

interface TileProps {
  character: SheetCharacter;
  width: number;
  onChange: (reading: string) => void;
}

function ReadingTile({
  character: { code, reading, readingChoices },
  width,
  onChange,
}: TileProps): ReactNode {
  const strings = useStrings(sheetStrings);
  const polyphone = readingChoices.length > 1;
  const label = `${code} ${reading}`;
  // A tile may grow past its width, so that zhuāng is whole at a large text size.
  const style = [styles.tile, polyphone && styles.polyphone, { minWidth: width }];
  const content = (
    <>
      <Text
        preset="pinyinSmall"
        color={polyphone ? 'text' : 'secondaryText'}
        style={polyphone && styles.underlined}
      >
        {reading}
      </Text>
      <Text preset="word">{code}</Text>
    </>
  );
  if (!polyphone) {
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  const nextReading = readingChoices[(readingChoices.indexOf(reading) + 1) % readingChoices.length];
  return (
    <Touchable
      label={label}
      accessibilityHint={strings.changeReading}
      onPress={() => onChange(nextReading)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

interface Props {
  /** Its text must be within the limits. */
  draft: SheetDraft;
  onChange: (draft: SheetDraft) => void;
}

/** Each character of the draft with its reading, and a notice that names those without stroke data. */
export function ReadingPicker({ draft, onChange }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  const library = useCharacterLibrary();
  const { text, readings, kind } = draft;
  const resource = useResource(
    useCallback(() => loadSheetCharacters(text, readings, library), [text, readings, library]),
  );
  const characters = useLatestValue(resource) ?? [];
  if (resource.status === 'error') return <LoadErrorView onRetry={resource.retry} />;

  const missingCodes = new Set(
    characters.filter(({ hasStrokeData }) => !hasStrokeData).map(({ code }) => code),
  );
  const hasPolyphone = characters.some(({ readingChoices }) => readingChoices.length > 1);
  return (
    <>
      {missingCodes.size > 0 && (kind === 'tracing' || draft.includeAnswers) && (
        <Notice tone="info" message={strings.missingStrokeData[kind](summarizeParts([...missingCodes]))} />
      )}
      {characters.length > 0 && (kind === 'words' || draft.showPinyin) && (
        <Section title={strings.readings} footer={hasPolyphone ? strings.readingsHint : undefined}>
          <TileGrid minTileSize={MIN_TILE_WIDTH}>
            {(width) =>
              characters.map((character, index) => (
                <ReadingTile
                  key={index}
                  character={character}
                  width={width}
                  onChange={(reading) =>
                    resource.status === 'ready' && onChange(replaceReading(draft, index, reading))
                  }
                />
              ))
            }
          </TileGrid>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.tight,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.button,
  },
  polyphone: { backgroundColor: colors.tint, borderColor: colors.accent },
  underlined: { textDecorationLine: 'underline' },
});
