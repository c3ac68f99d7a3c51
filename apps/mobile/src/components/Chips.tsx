import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/tokens';
import { joinStyles } from './joinStyles';
import type { SelectionProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends SelectionProps<Value> {
  /** Keeps the chips on one line that scrolls sideways, instead of wrapping them. */
  isScrollable?: boolean;
  /** Widens wrapped chips until they fill each line. */
  isStretched?: boolean;
}

export function Chips<Value>({ label, options, value, onChange, ...layout }: Props<Value>): ReactNode {
  const { isScrollable, isStretched } = layout;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={joinStyles(styles, 'group', { wrapped: !isScrollable })}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={joinStyles(styles, 'chip', { selected, stretched: isStretched })}
          >
            <Text preset={selected ? 'captionStrong' : 'caption'} color={selected ? 'primary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.small },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.inset },
  scrollerContent: { paddingHorizontal: spacing.inset },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.button,
  },
  stretched: { flexGrow: 1, minWidth: '21%', paddingHorizontal: spacing.tight },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
});
