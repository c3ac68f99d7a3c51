import { listWordItems, type Word } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../components/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { CharacterCell } from '../lists/CharacterCell';

const TILE_SIZE = 52;

/** Words as joined cells, each of which opens its character. */
export function WordCells({ words }: { words: readonly Word[] }): ReactNode {
  const { tileScale } = useWindowLayout();
  const wordItems = words.map(listWordItems);
  const items = wordItems.flat();
  return (
    <View style={[styles.words, { columnGap: spacing.inset * tileScale }]}>
      {wordItems.map((word, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {word.map((item, index) => (
            <CharacterCell
              key={index}
              items={items}
              index={items.indexOf(item)}
              size={Math.round(TILE_SIZE * tileScale)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  word: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
});
