import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { homeStrings } from '../../locales/home';
import { useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';

const SHORTCUTS = [
  { route: 'LevelLists', icon: Layers },
  { route: 'TestSetup', icon: ClipboardCheck },
  { route: 'SheetBuilder', icon: Printer },
  { route: 'Settings', icon: Settings },
] as const;

export function Shortcuts(): ReactNode {
  const { shortcuts } = useStrings(homeStrings);
  const navigation = useNavigation();
  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ route, icon }) => (
        <Touchable
          key={route}
          label={shortcuts[route]}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          <Card isPadded={false} style={styles.card}>
            <Icon shape={icon} color="accent" />
            <Text preset="caption" numberOfLines={1} adjustsFontSizeToFit>
              {shortcuts[route]}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: spacing.small },
  shortcut: { flex: 1 },
  card: { alignItems: 'center', gap: 2, paddingVertical: spacing.gap, paddingHorizontal: 2 },
});
