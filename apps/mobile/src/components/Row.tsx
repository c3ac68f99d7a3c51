import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

interface Props {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconShape;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function Row({ title, subtitle, value, icon, leading, trailing, ...props }: Props): ReactNode {
  const { onPress, isDestructive } = props;
  // Beside the title, a value would squeeze it until its words break.
  const { isNarrow, textScale } = useWindowLayout();
  const isValueBelow = isNarrow && (subtitle === undefined || textScale > 1);
  const valueText = value !== undefined && (
    <Text preset="caption" color="secondaryText" style={!isValueBelow && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon shape={icon} color={isDestructive ? 'error' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
        {subtitle !== undefined && (
          <Text preset="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing ?? (onPress && !isDestructive && <Chevron />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

export function Chevron(): ReactNode {
  return <Icon shape={ChevronRight} color="secondaryText" size={18} />;
}

export function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A card of rows with a separator between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.tight,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, paddingVertical: spacing.tight },
  value: { maxWidth: '45%', textAlign: 'right' },
  separator: { height: 1, marginLeft: spacing.inset, backgroundColor: colors.separator },
});
