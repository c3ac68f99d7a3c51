import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type ColorName, colors, sizes } from '../theme/tokens';

/** Import each icon alone, as in `lucide-react-native/icons/star`: the package's index holds them all. */
export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ shape: Shape, color = 'text', size = sizes.icon, isFilled }: Props): ReactNode {
  return (
    <Shape
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={1.8}
      style={{ flexShrink: 0 }}
    />
  );
}
