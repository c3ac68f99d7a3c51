import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme/tokens';
import { joinStyles } from './joinStyles';

export const FRAME_BORDER_WIDTH = 2;

interface Props extends ViewProps {
  /** `framed` is the ink frame, kept for the writing grid, the large glyph and the current lesson. */
  variant?: 'plain' | 'framed';
  isPadded?: boolean;
}

export function Card({ variant = 'plain', isPadded = true, style, ...props }: Props): ReactNode {
  return <View style={[joinStyles(styles, variant, { padded: isPadded }), style]} {...props} />;
}

const styles = StyleSheet.create({
  plain: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  framed: {
    backgroundColor: colors.paper,
    borderWidth: FRAME_BORDER_WIDTH,
    borderColor: colors.frame,
    borderRadius: radii.frame,
    boxShadow: shadows.frame,
  },
  padded: { padding: spacing.medium, gap: spacing.gap },
});
