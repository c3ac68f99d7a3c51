import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { colors, radii } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, minimum, maximum, onChange }: Props): ReactNode {
  const strings = useStrings(commonStrings);

  // The focus stays on the button, and iOS has no live regions.
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        label={strings.decrease(label)}
        icon={Minus}
        color="primary"
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      <Text preset="title" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        label={strings.increase(label)}
        icon={Plus}
        color="primary"
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.track,
    borderRadius: radii.card,
  },
  value: { minWidth: 28 },
});
