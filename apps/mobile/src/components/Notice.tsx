import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { joinStyles } from './joinStyles';
import { useIsMirrored } from './mirroring';
import type { Action } from './StateView';
import { Text } from './Text';

const TONES = {
  info: { color: 'hint', backgroundColor: colors.hintTint, icon: Info },
  success: { color: 'success', backgroundColor: colors.successTint, icon: CircleCheck },
  error: { color: 'error', backgroundColor: colors.errorTint, icon: CircleAlert },
} as const;

interface Props {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  icon?: IconShape;
  action?: Action;
}

export function Notice({ tone, title, message, icon, action }: Props): ReactNode {
  const { color, backgroundColor, icon: defaultIcon } = TONES[tone];
  const mirrored = useIsMirrored();
  const align = mirrored ? 'right' : undefined;
  return (
    <View style={[joinStyles(styles, 'notice', { mirrored }), { backgroundColor }]}>
      <Icon shape={icon ?? defaultIcon} color={color} size={22} />
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.texts}>
        {title !== undefined && (
          <Text preset="bodyStrong" color={color} align={align}>
            {title}
          </Text>
        )}
        <Text preset="caption" color={color} align={align}>
          {message}
        </Text>
      </View>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  mirrored: { flexDirection: 'row-reverse' },
  texts: { flex: 1, paddingVertical: spacing.gap },
});
