import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../theme/tokens';
import type { IconShape } from './Icon';
import { joinStyles } from './joinStyles';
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
          <View style={joinStyles(styles, 'track', { on: value })}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, backgroundColor: colors.ghost, borderRadius: radii.round },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    backgroundColor: colors.card,
    borderRadius: radii.round,
    boxShadow: shadows.raised,
  },
});
