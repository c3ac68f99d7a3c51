import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { colors, radii } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { CharacterTile } from '../characters/CharacterTile';
import type { ListPosition } from '../characters/listPosition';
import { useCharacter } from '../characters/useCharacter';
import { selectWellWrittenCodes } from '../history/historySelectors';

type Props = ListPosition & { size: number };

/** `items[index]` under its pinyin, ticked once it has been written well. It opens within its list. */
export const CharacterCell = memo(function CharacterCell({ items, index, size }: Props): ReactNode {
  const item = items[index];
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const resource = useCharacter(item.code);
  const isWellWritten = useAppSelector((state) => selectWellWrittenCodes(state).has(item.code));
  const reading = item.reading ?? (resource.status === 'ready' ? resource.value?.pinyin[0] : undefined);
  const label = [item.code, reading, isWellWritten && strings.wellWritten].filter(Boolean).join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Character', { items, index })}
      style={{ width: size }}
    >
      <Text preset="pinyinSmall" color="secondaryText" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {reading ?? '\u00a0'}
      </Text>
      <CharacterTile code={item.code} size={size} />
      {isWellWritten && (
        <View style={styles.badge}>
          <Icon shape={Check} color="onPrimary" size={12} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    backgroundColor: colors.success,
    borderRadius: radii.round,
  },
});
