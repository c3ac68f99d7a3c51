import { getWordKey, type Word } from '@inkgrid/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { joinStyles } from '../../components/joinStyles';
import { RubyWord } from '../../components/RubyWord';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import { colors, radii, spacing } from '../../theme/tokens';

interface Props {
  words: readonly Word[];
  isIncluded: boolean;
  onToggle: (word: Word) => void;
}

/** Words that a tap removes from the list, or adds to it. */
export function WordChips({ words, isIncluded, onToggle }: Props): ReactNode {
  const strings = useStrings(wordListStrings);
  return (
    <View style={styles.chips}>
      {words.map((word) => (
        <Touchable
          key={getWordKey(word)}
          label={isIncluded ? strings.removeWord(getWordKey(word)) : strings.addWord(word.text)}
          onPress={() => onToggle(word)}
          style={joinStyles(styles, 'chip', { leftOut: !isIncluded })}
        >
          <View aria-hidden style={styles.word}>
            {isIncluded ? <RubyWord word={word} /> : <Text color="secondaryText">{word.text}</Text>}
          </View>
          <Icon shape={isIncluded ? X : Plus} color={isIncluded ? 'secondaryText' : 'primary'} size={16} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 6,
    paddingLeft: spacing.medium,
    paddingRight: spacing.small,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.button,
  },
  leftOut: { backgroundColor: colors.track },
  word: { flexShrink: 1 },
});
