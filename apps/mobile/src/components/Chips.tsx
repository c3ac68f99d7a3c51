import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme/tokens';
import { joinStyles } from './joinStyles';
import type { SelectionProps } from './option';
import { RadioGroup } from './RadioGroup';
import { Text } from './Text';

interface Props<Value> extends SelectionProps<Value> {
  /** Keeps the chips on one line that scrolls sideways, instead of wrapping them. */
  isScrollable?: boolean;
  /** Widens wrapped chips until they fill each line. */
  isStretched?: boolean;
}

export function Chips<Value>({ isScrollable, isStretched, ...selection }: Props<Value>): ReactNode {
  const group = (
    <RadioGroup
      {...selection}
      style={joinStyles(styles, 'group', { wrapped: !isScrollable })}
      getOptionStyle={(selected) => joinStyles(styles, 'chip', { selected, stretched: isStretched })}
      renderOption={(option, selected) => (
        <Text preset={selected ? 'captionStrong' : 'caption'} color={selected ? 'primary' : 'text'}>
          {option.label}
        </Text>
      )}
    />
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
