import type { Character, ListItem } from '@inkgrid/core';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { characterStrings } from '../../locales/character';
import { useStrings } from '../../locales/stringTable';
import { colors, spacing } from '../../theme/tokens';
import { useSpeech } from '../speech/useSpeech';
import { LevelTags } from './LevelTags';

/** A longer value is set smaller, to fit beside its name. */
const MAX_BODY_VALUE_LENGTH = 6;

/** A voice gives a lone polyphone its commonest reading, so another reading is spoken in a word. */
function getSpokenText(character: Character, item: ListItem): string {
  const { code, pinyin, words } = character;
  if (item.reading === undefined || item.reading === pinyin[0]) return code;
  const word = item.word ?? words.find((each) => each.pinyin[[...each.text].indexOf(code)] === item.reading);
  return word?.text ?? code;
}

function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Text preset="caption" color="secondaryText">
        {name}
      </Text>
      <Text preset={value.length > MAX_BODY_VALUE_LENGTH ? 'small' : 'body'}>{value}</Text>
    </View>
  );
}

/** A narrow screen leaves the structure to its own card, and puts the levels under the meaning. */
export function CharacterFacts({ character, item }: { character: Character; item: ListItem }): ReactNode {
  const strings = useStrings(characterStrings);
  const { isNarrow } = useWindowLayout();
  const speak = useSpeech();
  const reading = item.reading ?? character.pinyin[0];
  const otherReadings = character.pinyin.filter((each) => each !== reading);
  return (
    <View style={styles.facts}>
      <View style={styles.reading}>
        <Text
          preset={isNarrow ? 'pinyin' : 'pinyinLarge'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.pinyin}
        >
          {reading}
        </Text>
        {speak && (
          <IconButton
            label={strings.speak}
            icon={Volume2}
            color="primary"
            onPress={() => speak(getSpokenText(character, item))}
          />
        )}
      </View>
      {otherReadings.length > 0 && (
        <Text preset="pinyinSmall" color="secondaryText">
          {`${strings.otherReadings} ${otherReadings.join(', ')}`}
        </Text>
      )}
      <Fact name={strings.radical} value={character.radicalForm} />
      <Fact name={strings.strokes} value={String(character.totalStrokes)} />
      {!isNarrow && <Fact name={strings.structure} value={strings.structures[character.structure]} />}
      {!isNarrow && <LevelTags levels={character.levels} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1 },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  pinyin: { flexShrink: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
});
