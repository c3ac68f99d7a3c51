import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { colors, sizes, spacing } from '../theme/tokens';
import { Overlay } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Keeps the full height, for content whose length changes. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A panel for a choice or a detail. It is open while it is mounted. */
export function BottomSheet({ title, isTall, onClose, children }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Pressable accessible={false} aria-hidden onPress={onClose} style={styles.outside} />
      <View aria-modal style={[styles.sheet, isTall && styles.tall, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text preset="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton label={strings.close} icon={X} color="secondaryText" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  outside: { flex: 1 },
  sheet: {
    width: '100%',
    maxWidth: sizes.listWidth,
    maxHeight: '85%',
    alignSelf: 'center',
    backgroundColor: colors.page,
    borderTopLeftRadius: spacing.inset,
    borderTopRightRadius: spacing.inset,
  },
  tall: { height: '85%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.tight, paddingLeft: spacing.inset },
  title: { flex: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.inset, paddingBottom: spacing.inset },
});
