import type { ListItem, Word } from '../data';
import { NEUTRAL_TONE, parseReading } from '../pinyin';

/** One character to write from memory. */
export interface Question {
  item: ListItem;
  /** The index of the item or word in its list. The characters of one word share it. */
  entryIndex: number;
  /** The character's index in `item.word` when that whole word is dictated; else null. */
  characterIndex: number | null;
}

/** An unstressed syllable, such as the `dai` of 脑袋, is not a reading of its character. */
function splitWord(word: Word): ListItem[] {
  const codes = [...word.text];
  return codes.map((code, index) => {
    const syllable = word.pinyin[index] ?? '';
    const isStressed = parseReading(syllable).tone !== NEUTRAL_TONE;
    return { code, ...(isStressed && { reading: syllable }), ...(codes.length > 1 && { word }) };
  });
}

/** Keeps the first item of each character. */
export function removeRepeatedItems<Item extends ListItem>(items: readonly Item[]): Item[] {
  const codes = new Set<string>();
  return items.filter(({ code }) => !codes.has(code) && codes.add(code));
}

/** Each character of `words` once, with the first word that contains it. */
export function listWordItems(words: readonly Word[]): ListItem[] {
  return removeRepeatedItems(words.flatMap(splitWord));
}

/** Copies only the `ListItem` fields, since a favourite or a test item has more. */
export function createItemQuestions(items: readonly ListItem[]): Question[] {
  return items.map(({ code, reading, word }, entryIndex) => ({
    item: { code, reading, word },
    entryIndex,
    characterIndex: null,
  }));
}

/** A word of one character is asked as an item, which gives it an example word. */
export function createWordQuestions(words: readonly Word[]): Question[] {
  return words.flatMap((word, entryIndex) =>
    splitWord(word).map((item, index) => ({ item, entryIndex, characterIndex: item.word ? index : null })),
  );
}
