import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../theme/tokens';
import { joinStyles } from './joinStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends Partial<ScreenHeaderProps> {
  /** The screen's main actions, fixed under its content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. Without a `title` it has no header. */
export function Screen({ title, leading, trailing, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isInTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader title={title} leading={leading ?? (isInTabs ? 'none' : 'back')} trailing={trailing} />
        )}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View style={styles.footer}>
            <Column>{footer}</Column>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ColumnProps extends ViewProps {
  /** Allows the width of two columns on a tablet. */
  isWide?: boolean;
}

/** Content within the screen's insets, centred on a tablet. */
export function Column({ isWide, style, ...props }: ColumnProps): ReactNode {
  return <View style={[joinStyles(styles, 'column', { wide: isWide }), style]} {...props} />;
}

export function ScrollColumn({ style, ...props }: ColumnProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      <Column style={[styles.scrollColumn, style]} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { paddingVertical: spacing.medium, borderTopWidth: 1, borderTopColor: colors.separator },
  column: {
    width: '100%',
    maxWidth: sizes.listWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.inset,
    gap: spacing.gap,
  },
  wide: { maxWidth: sizes.wideContentWidth },
  scrollContent: { flexGrow: 1 },
  scrollColumn: { flexGrow: 1, paddingTop: spacing.tight, paddingBottom: spacing.inset },
});

/** The `contentContainerStyle` that centres a virtualised list like a `Column`, without its insets. */
export const LIST_CONTENT_STYLE = {
  flexGrow: 1,
  width: '100%',
  maxWidth: sizes.listWidth,
  alignSelf: 'center',
  paddingBottom: spacing.inset,
} as const;
