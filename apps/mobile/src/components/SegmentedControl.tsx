import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../theme/tokens';
import { joinStyles } from './joinStyles';
import type { SelectionProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={joinStyles(styles, 'thumb', { selected })}>
              <Text
                preset={selected ? 'captionStrong' : 'caption'}
                color={selected ? 'primary' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.shortLabel ?? option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', backgroundColor: colors.track, borderRadius: radii.card },
  segment: { flexGrow: 1, flexShrink: 1, padding: 4 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
