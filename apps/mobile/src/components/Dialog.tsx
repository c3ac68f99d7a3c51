import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Button, ButtonRow } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks for a decision. It is open while it is mounted. */
export function Dialog({ title, message, children, onCancel, ...props }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <Overlay onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <View aria-modal style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text preset="title" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="secondaryText">{message}</Text>}
            {children}
          </ScrollView>
          <ButtonRow>
            <Button variant="secondary" label={props.cancelLabel ?? strings.cancel} onPress={onCancel} />
            <Button
              variant={props.isDestructive ? 'destructive' : 'primary'}
              label={props.confirmLabel}
              onPress={props.onConfirm}
            />
          </ButtonRow>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Dims the screen under `children`. Android's back button calls `onClose`. */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.inset },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '85%',
    gap: spacing.inset,
    padding: 20,
    backgroundColor: colors.page,
    borderRadius: radii.card,
  },
  content: { gap: spacing.gap },
});
