import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconShape } from './Icon';
import { joinStyles } from './joinStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsMirrored } from './mirroring';

type Variant = 'primary' | 'secondary' | 'destructive' | 'link';

const CONTENT_COLORS: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onPrimary',
  link: 'primary',
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconShape;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isBusy }: Props): ReactNode {
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={joinStyles(styles, 'button', variant)}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {!isBusy && icon && <Icon shape={icon} color={contentColor} size={sizes.smallIcon} />}
      <Text preset={variant === 'link' ? 'caption' : 'bodyStrong'} color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactNode {
  const mirrored = useIsMirrored();
  return (
    <View style={joinStyles(styles, 'row', { mirrored })}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={styles.rowItem}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tight,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.separator },
  destructive: { backgroundColor: colors.error },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  mirrored: { flexDirection: 'row-reverse' },
  rowItem: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
