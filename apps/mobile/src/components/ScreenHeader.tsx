import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_ICONS = { back: ChevronLeft, close: X };

export interface ScreenHeaderProps {
  title: string;
  leading: 'back' | 'close' | 'none';
  /** An icon button, or a string that is shown as a counter. */
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactNode {
  const strings = useStrings(commonStrings);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            label={strings[leading]}
            icon={LEADING_ICONS[leading]}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text preset="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>
        {typeof trailing === 'string' ? (
          <Text preset="caption" color="secondaryText" numberOfLines={1} style={styles.counter}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.tight },
  side: { flex: 1, minWidth: 56, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  counter: { paddingRight: spacing.medium },
});
