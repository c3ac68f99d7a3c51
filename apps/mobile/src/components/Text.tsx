import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper of the native component.
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, colors, MAX_FONT_SCALE, typography } from '../theme/tokens';

interface Props extends TextProps {
  preset?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ preset = 'body', color = 'text', align, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[preset], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
