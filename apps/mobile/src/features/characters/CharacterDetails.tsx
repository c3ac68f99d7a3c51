import type { Character, Glyph, Grid, ListItem } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ZoomableFrame } from '../../components/glyph/ZoomableFrame';
import { Notice } from '../../components/Notice';
import { ScrollColumn } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useWindowLayout } from '../../components/useWindowLayout';
import { characterStrings } from '../../locales/character';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { CharacterFacts } from './CharacterFacts';
import { CharacterTile } from './CharacterTile';
import { DemonstrationGlyph, useDemonstration } from './Demonstration';
import { DemonstrationControls } from './DemonstrationControls';
import { StrokeStrip } from './StrokeStrip';

const PHONE_GLYPH_FRACTION = 0.6;
const TABLET_GLYPH_SIZES = { portrait: 340, landscape: 360 };

interface Props {
  character: Character;
  item: ListItem;
  grid: Grid;
  /** The sections that follow the stroke order. */
  children: ReactNode;
}

function DemonstratedDetails({
  character,
  item,
  grid,
  glyph,
  children,
}: Props & { glyph: Glyph }): ReactNode {
  const strings = useStrings(characterStrings);
  const { isTablet, isLandscape, contentWidth } = useWindowLayout();
  const demonstration = useDemonstration(glyph.strokes, !useReducedMotion());
  const glyphSize = isTablet
    ? TABLET_GLYPH_SIZES[isLandscape ? 'landscape' : 'portrait']
    : Math.round(contentWidth * PHONE_GLYPH_FRACTION);

  const frame = (
    <ZoomableFrame label={strings.glyphLabel(character.code)} size={glyphSize} grid={grid}>
      <DemonstrationGlyph demonstration={demonstration} />
    </ZoomableFrame>
  );
  const facts = <CharacterFacts character={character} item={item} />;
  const controls = <DemonstrationControls demonstration={demonstration} />;
  const strokeOrder = (
    <Section
      title={strings.strokeOrder}
      footer={glyph.origin === 'composed' ? strings.composedNote : undefined}
    >
      <StrokeStrip demonstration={demonstration} />
    </Section>
  );

  if (isTablet) {
    return (
      <ScrollColumn isWide>
        <View style={styles.columns}>
          <View style={[styles.column, { width: glyphSize }]}>
            {frame}
            {controls}
            <View style={styles.overview}>{facts}</View>
          </View>
          <View style={[styles.column, styles.mainColumn]}>
            {strokeOrder}
            {children}
          </View>
        </View>
      </ScrollColumn>
    );
  }
  return (
    <ScrollColumn>
      <View style={styles.overview}>
        {frame}
        {facts}
      </View>
      {controls}
      {strokeOrder}
      {children}
    </ScrollColumn>
  );
}

export function CharacterDetails(props: Props): ReactNode {
  const { character, item, children } = props;
  const strings = useStrings(characterStrings);
  const { contentWidth } = useWindowLayout();
  if (character.glyph) return <DemonstratedDetails {...props} glyph={character.glyph} />;
  return (
    <ScrollColumn>
      <View style={styles.overview}>
        <CharacterTile code={character.code} size={Math.round(contentWidth / 2)} />
        <CharacterFacts character={character} item={item} />
      </View>
      <Notice
        tone="info"
        title={strings.strokeDataUnavailable}
        message={strings.strokeDataUnavailableMessage}
      />
      {children}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.large },
  column: { gap: spacing.gap },
  mainColumn: { flex: 1 },
});
