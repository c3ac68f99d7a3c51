import type { Stroke } from '@inkgrid/core';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Glyph } from '../../components/glyph/Glyph';
import { GlyphFrame } from '../../components/glyph/GlyphTile';
import { joinStyles } from '../../components/joinStyles';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { commonStrings } from '../../locales/common';
import { profileStrings } from '../../locales/profiles';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { DemonstrationGlyph, useDemonstration } from '../characters/Demonstration';
import { useCharacter } from '../characters/useCharacter';

const FRAME_SIZES = { short: 54, phone: 112, tablet: 168 };

function AnimatedGlyph({ strokes }: { strokes: readonly Stroke[] }): ReactNode {
  return <DemonstrationGlyph demonstration={useDemonstration(strokes, !useReducedMotion())} />;
}

interface LogoCharacterProps {
  code: string;
  size: number;
  isAnimated?: boolean;
}

/** The logo is decoration, so its grid stays empty if the character cannot be loaded. */
function LogoCharacter({ code, size, isAnimated }: LogoCharacterProps): ReactNode {
  const resource = useCharacter(code);
  const glyph = resource.status === 'ready' ? resource.value?.glyph : null;
  const LogoGlyph = isAnimated ? AnimatedGlyph : Glyph;
  return (
    <GlyphFrame size={size} grid="mi">
      {glyph && <LogoGlyph strokes={glyph.strokes} />}
    </GlyphFrame>
  );
}

/** On a short window the logo sits beside the text, so that the name field stays above the keyboard. */
export function Welcome(): ReactNode {
  const strings = useStrings(profileStrings);
  const { appName } = useStrings(commonStrings);
  const { isShort, isTablet } = useWindowLayout();
  const size = FRAME_SIZES[isShort ? 'short' : isTablet ? 'tablet' : 'phone'];
  const align = isShort ? 'left' : 'center';
  return (
    <View style={joinStyles(styles, 'welcome', { short: isShort })}>
      <View aria-hidden style={styles.logo}>
        <LogoCharacter code="墨" size={size} />
        <LogoCharacter code="格" size={size} isAnimated />
      </View>
      <View style={styles.texts}>
        <Text preset={isShort ? 'title' : 'headline'} role="heading" align={align}>
          {isShort ? appName : strings.welcome}
        </Text>
        <Text preset={isShort ? 'small' : 'caption'} color="secondaryText" align={align}>
          {strings.promise}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: spacing.medium, paddingVertical: spacing.small },
  short: { flexDirection: 'row', paddingBottom: 0 },
  logo: { flexDirection: 'row', gap: 6 },
  texts: { flexShrink: 1, gap: 2 },
});
