import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { colors } from '../theme/tokens';
import type { IconShape } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconShape;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the platform's switch is under 48 pt high. */
export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row
        {...rowProps}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={value}
              trackColor={{ false: colors.ghost, true: colors.accent }}
              thumbColor={colors.card}
              ios_backgroundColor={colors.ghost}
            />
          </View>
        }
      />
    </Touchable>
  );
}
