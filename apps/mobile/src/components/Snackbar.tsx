import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import type { Action } from './StateView';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_DURATION_MS = 6000;

interface Props {
  message: string;
  action?: Action;
  onTimeout: () => void;
}

/** A brief confirmation over the bottom of its parent. */
export function Snackbar({ message, action, onTimeout }: Props): ReactNode {
  const handleTimeout = useEffectEvent(onTimeout);
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View style={styles.anchor}>
      <View style={styles.snackbar}>
        <Text preset="caption" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable {...action} style={styles.action}>
            <Text preset="captionStrong" color="tint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.inset,
    right: spacing.inset,
    bottom: spacing.medium,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.inset,
    backgroundColor: colors.frame,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.small },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
