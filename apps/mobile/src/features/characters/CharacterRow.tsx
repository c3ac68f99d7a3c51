import { getMeaningForReading } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../locales/stringTable';
import { colors, sizes, spacing } from '../../theme/tokens';
import { CharacterTile } from './CharacterTile';
import { getMeaningText } from './getMeaningText';
import { useCharacter } from './useCharacter';

const TILE_SIZE = 52;

interface Props {
  code: string;
  /** Defaults to the commonest reading. */
  reading?: string;
  /** Defaults to the meaning. */
  subtitle?: string;
  value?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

export function CharacterRow({
  code,
  reading,
  subtitle,
  value,
  hasChevron = true,
  onPress,
}: Props): ReactNode {
  const language = useLanguage();
  const resource = useCharacter(code);
  const character = resource.status === 'ready' ? resource.value : null;
  const pinyin = reading ?? character?.pinyin[0] ?? '';
  const meaning = character && getMeaningText(character.meaning, language);
  const detail = subtitle ?? (meaning && getMeaningForReading(meaning, pinyin));
  return (
    <Touchable
      label={[code, pinyin, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <CharacterTile code={code} size={TILE_SIZE} />
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Text preset="pinyin">{pinyin}</Text>
          {value !== undefined && (
            <Text preset="caption" color="secondaryText">
              {value}
            </Text>
          )}
        </View>
        {detail ? (
          <Text preset="caption" color="secondaryText" numberOfLines={subtitle === undefined ? 1 : undefined}>
            {detail}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.tallRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingLeft: spacing.inset,
    paddingRight: spacing.medium,
    paddingVertical: spacing.small,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
