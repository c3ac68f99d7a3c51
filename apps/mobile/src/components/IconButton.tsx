import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors, radii } from '../theme/tokens';
import { Icon, type IconShape } from './Icon';
import { joinStyles } from './joinStyles';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconShape;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'primary';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, variant = 'plain', color, isFilled, ...props }: Props): ReactNode {
  return (
    <Touchable {...props} style={joinStyles(styles, 'plain', variant)}>
      <Icon shape={icon} color={variant === 'primary' ? 'onPrimary' : color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.separator },
  primary: { backgroundColor: colors.primary },
});
