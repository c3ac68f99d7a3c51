import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of a list. A check mark shows the selected one. */
export function RadioRow({ isSelected, onSelect, ...rowProps }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <Row {...rowProps} trailing={isSelected && <Icon shape={Check} color="primary" />} />
    </Touchable>
  );
}
