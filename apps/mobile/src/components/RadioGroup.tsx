import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Option, SelectionProps } from './option';
import { Touchable } from './Touchable';

interface Props<Value> extends SelectionProps<Value> {
  style: StyleProp<ViewStyle>;
  getOptionStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  renderOption: (option: Option<Value>, isSelected: boolean) => ReactNode;
}

/** The behaviour and accessibility of a single choice. The caller gives it its look. */
export function RadioGroup<Value>({ label, options, value, onChange, ...look }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={look.style}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={look.getOptionStyle(isSelected)}
          >
            {look.renderOption(option, isSelected)}
          </Touchable>
        );
      })}
    </View>
  );
}
