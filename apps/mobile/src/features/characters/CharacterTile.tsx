import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/glyph/Glyph';
import { GlyphTile } from '../../components/glyph/GlyphTile';
import { Text } from '../../components/Text';
import { useCharacter } from './useCharacter';

const FALLBACK_FONT_RATIO = 0.66;

/** Loads and draws a character in a tian cell. Without stroke data it uses the system font. */
export const CharacterTile = memo(function CharacterTile(props: { code: string; size: number }): ReactNode {
  const { code, size } = props;
  const resource = useCharacter(code);
  const glyph = resource.status === 'ready' ? resource.value?.glyph : null;
  return (
    <View style={{ width: size, height: size }}>
      <GlyphTile size={size}>{glyph && <Glyph strokes={glyph.strokes} />}</GlyphTile>
      {!glyph && resource.status !== 'loading' && (
        <Text
          allowFontScaling={false}
          align="center"
          style={[StyleSheet.absoluteFill, { fontSize: size * FALLBACK_FONT_RATIO, lineHeight: size }]}
        >
          {code}
        </Text>
      )}
    </View>
  );
});
