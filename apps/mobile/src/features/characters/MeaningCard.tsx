import type { Character } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { RubyWord } from '../../components/RubyWord';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../components/useWindowLayout';
import { characterStrings } from '../../locales/character';
import { useLanguage, useStrings } from '../../locales/stringTable';
import { spacing } from '../../theme/tokens';
import { getMeaningText } from './getMeaningText';
import { LevelTags } from './LevelTags';

export function MeaningCard({ character }: { character: Character }): ReactNode {
  const strings = useStrings(characterStrings);
  const { isNarrow } = useWindowLayout();
  const meaning = getMeaningText(character.meaning, useLanguage());
  return (
    <Section title={strings.meaningAndWords}>
      <Card>
        <Text color={meaning ? 'text' : 'secondaryText'}>{meaning ?? strings.noMeaning}</Text>
        {character.words.length > 0 && (
          <View style={styles.words}>
            {character.words.map((word) => (
              <RubyWord key={word.text} word={word} />
            ))}
          </View>
        )}
        {isNarrow && <LevelTags levels={character.levels} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: spacing.small },
});
