import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Screen';
import type { Action } from '../../components/StateView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../theme/tokens';

export const PICKER_KEY_SIZE = 51;

interface PickerKeyProps extends Action {
  size: number;
  children: ReactNode;
}

export function PickerKey({ label, size, onPress, children }: PickerKeyProps): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable label={label} onPress={handlePress} style={[styles.key, { width: size, minHeight: size }]}>
      {children}
    </Touchable>
  );
}

/** Names what was picked, and leads back to the picker. */
export function SelectionBar({ title, action }: { title: string; action: Action }): ReactNode {
  return (
    <Column style={styles.bar}>
      <Text preset="subhead" role="heading" style={styles.title}>
        {title}
      </Text>
      <Button variant="link" {...action} />
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.button,
  },
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
