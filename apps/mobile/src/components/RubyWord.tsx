import type { Word } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A word with each syllable of its pinyin over its character. */
export function RubyWord({ word }: { word: Word }): ReactNode {
  return (
    <View accessible aria-label={`${word.text} ${word.pinyin.join(' ')}`} style={styles.word}>
      {[...word.text].map((character, index) => (
        <View key={index} style={styles.syllable}>
          <Text preset="pinyinSmall" color="secondaryText">
            {word.pinyin[index]}
          </Text>
          <Text preset="word">{character}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  syllable: { alignItems: 'center' },
});
