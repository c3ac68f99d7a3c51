import type { ListItem } from '@inkgrid/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { colors, radii } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { CharacterTile } from '../characters/CharacterTile';
import { useCharacter } from '../characters/useCharacter';
import { selectWellWrittenCodes } from '../history/historySelectors';

interface Props {
  item: ListItem;
  size: number;
  onPress: () => void;
}

/** A list's character under its pinyin, ticked once it has been written well. */
export function CharacterCell({ item, size, onPress }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  const resource = useCharacter(item.code);
  const isWellWritten = useAppSelector((state) => selectWellWrittenCodes(state).has(item.code));
  const reading = item.reading ?? (resource.status === 'ready' ? resource.value?.pinyin[0] : undefined);
  const label = [item.code, reading, isWellWritten && strings.wellWritten].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={{ width: size }}>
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
}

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
