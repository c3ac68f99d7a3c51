import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import type { ListPosition } from '../characters/listPosition';
import { CharacterCell } from './CharacterCell';

/** The cell of `items[index]`, which opens that character within its list. */
export const ListCell = memo(function ListCell({
  items,
  index,
  size,
}: ListPosition & { size: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <CharacterCell
      item={items[index]}
      size={size}
      onPress={() => navigation.navigate('Character', { items, index })}
    />
  );
});
