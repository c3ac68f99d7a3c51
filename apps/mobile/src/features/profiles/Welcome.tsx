import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinStyles } from '../../components/joinStyles';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { commonStrings } from '../../locales/common';
import { profileStrings } from '../../locales/profiles';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { LogoCharacter } from '../characters/LogoCharacter';

const FRAME_SIZES = { short: 54, phone: 112, tablet: 168 };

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
