import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { opacities, sizes } from '../theme/tokens';
import { joinStyles } from './joinStyles';

interface Props extends Omit<PressableProps, 'style' | 'aria-label' | 'disabled'> {
  /** What a screen reader says. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 48 pt target and pressed feedback. */
export function Touchable({ label, role = 'button', isDisabled, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [joinStyles(styles, 'target', { pressed, disabled: isDisabled }), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
