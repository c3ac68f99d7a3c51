import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../theme/tokens';
import { joinStyles } from './joinStyles';
import type { SelectionProps } from './option';
import { RadioGroup } from './RadioGroup';
import { Text } from './Text';

export function SegmentedControl<Value>(selection: SelectionProps<Value>): ReactNode {
  return (
    <RadioGroup
      {...selection}
      style={styles.track}
      getOptionStyle={() => styles.segment}
      renderOption={(option, selected) => (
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
      )}
    />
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
