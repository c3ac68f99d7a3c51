import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import packageManifest from '../../../package.json';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { aboutStrings } from '../../locales/about';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { LogoCharacter } from '../characters/LogoCharacter';

const LOGO_SIZE = 88;

/** The app's name and version, and what it does with a learner's data. */
export function AppSummary(): ReactNode {
  const strings = useStrings(aboutStrings);
  const { appName } = useStrings(commonStrings);
  const { definitionSource } = useServices();
  return (
    <>
      <View style={styles.identity}>
        <View aria-hidden style={styles.logo}>
          <LogoCharacter code="墨" size={LOGO_SIZE} />
        </View>
        <Text preset="headline" role="heading">
          {appName}
        </Text>
        <Text preset="caption" color="secondaryText">
          {strings.version(packageManifest.version)}
        </Text>
      </View>
      <Section footer={definitionSource ? strings.onlineDefinitions : undefined}>
        <Notice
          tone="success"
          icon={ShieldCheck}
          title={strings.privacyTitle}
          message={strings.privacyMessage}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.small },
  logo: { marginBottom: spacing.gap },
});
