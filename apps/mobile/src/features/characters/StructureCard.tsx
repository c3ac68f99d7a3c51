import { type Character, type Component, describeProportions, type Stroke } from '@inkgrid/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, HighlightedGlyph } from '../../components/glyph/Glyph';
import { GlyphTile } from '../../components/glyph/GlyphTile';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { characterStrings } from '../../locales/character';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { colors, spacing } from '../../theme/tokens';
import { useCharacter } from './useCharacter';
import { useStructureTitle } from './useStructureTitle';

const GLYPH_SIZE = 84;
const COMPONENT_TILE_SIZE = 44;

interface ComponentRowProps {
  component: Component;
  strokes: readonly Stroke[];
  /** The component's fraction of the character's width or height. */
  share?: number;
}

function ComponentRow({ component, strokes, share }: ComponentRowProps): ReactNode {
  const strings = useStrings(characterStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const resource = useCharacter(component.code ?? '');
  const entry = resource.status === 'ready' ? resource.value : null;
  const strokeCount = common.strokeCount(component.strokeIndices.length);
  return (
    <Row
      leading={
        strokes.length > 0 && (
          <GlyphTile size={COMPONENT_TILE_SIZE}>
            <Glyph strokes={strokes} color={colors.ghost} />
            <Glyph strokes={component.strokeIndices.map((index) => strokes[index])} />
          </GlyphTile>
        )
      }
      title={entry ? `${entry.code} ${entry.pinyin[0] ?? ''}` : (component.code ?? strings.unnamedComponent)}
      value={share === undefined ? strokeCount : `${strokeCount} · ${Math.round(share * 100)}%`}
      onPress={
        entry
          ? () =>
              navigation.dispatch(StackActions.push('Character', { items: [{ code: entry.code }], index: 0 }))
          : undefined
      }
    />
  );
}

export function StructureCard({ character }: { character: Character }): ReactNode {
  const strings = useStrings(characterStrings);
  const title = useStructureTitle(character);
  const { radicalForm, radicalStrokes, dictionaryRadical, components } = character;
  const strokes = character.glyph?.strokes ?? [];
  const proportions = character.glyph && describeProportions(strokes, character);
  return (
    <Section title={strings.structure}>
      <RowGroup>
        <View style={styles.summary}>
          {character.glyph && (
            <GlyphTile size={GLYPH_SIZE}>
              <HighlightedGlyph strokes={strokes} highlightedIndices={character.radicalStrokeIndices} />
            </GlyphTile>
          )}
          <View style={styles.texts}>
            <Text preset="bodyStrong">{title}</Text>
            <Text preset="caption" color="secondaryText">
              {strings.radicalSummary(radicalForm, radicalStrokes)}
              {dictionaryRadical && strings.dictionaryRadical(dictionaryRadical.radical)}
            </Text>
          </View>
        </View>
        {components.map((component, index) => (
          <ComponentRow
            key={index}
            component={component}
            strokes={strokes}
            share={proportions?.parts.find((part) => part.componentIndex === index)?.share}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1, gap: 2 },
});
