import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import type { IconShape } from '../../components/Icon';
import { createOptions } from '../../components/option';
import { RadioRow } from '../../components/RadioRow';
import { Row, RowGroup } from '../../components/Row';

interface Props<Value extends string> {
  title: string;
  icon: IconShape;
  labels: Record<Value, string>;
  hints?: Record<Value, string>;
  renderPreview?: (value: Value) => ReactNode;
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows a setting's value, and opens a sheet of its choices. */
export function PickerRow<Value extends string>({ title, icon, labels, ...props }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    props.onChange(value);
  }

  return (
    <>
      <Row title={title} icon={icon} value={labels[props.value]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            <RowGroup>
              {createOptions(labels).map(({ value, label }) => (
                <RadioRow
                  key={value}
                  title={label}
                  subtitle={props.hints?.[value]}
                  leading={props.renderPreview?.(value)}
                  isSelected={value === props.value}
                  onSelect={() => selectValue(value)}
                />
              ))}
            </RowGroup>
          </View>
        </BottomSheet>
      )}
    </>
  );
}
