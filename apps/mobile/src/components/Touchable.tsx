import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { opacities, sizes } from '../theme/tokens';
import { joinStyles } from './joinStyles';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface Props extends Omit<PressableProps, 'style' | 'aria-label' | 'disabled' | 'onPressIn'> {
  /** What a screen reader says. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 48 pt target, pressed feedback and a double-tap guard. */
export function Touchable({
  label,
  role = 'button',
  isDisabled,
  style,
  onPress,
  ...props
}: Props): ReactNode {
  const pressHandlers = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [joinStyles(styles, 'target', { pressed, disabled: isDisabled }), style]}
      {...pressHandlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
