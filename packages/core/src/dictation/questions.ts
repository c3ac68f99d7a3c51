import type { ListItem, Word } from '../data';

/** One character to write from memory. */
export interface Question {
  item: ListItem;
  /** The index of the item or word in its list. The characters of one word share it. */
  entryIndex: number;
  /** The character's index in `item.word` when that whole word is dictated; else null. */
  characterIndex: number | null;
}

const ERHUA_SYLLABLE = 'r';

/** Each character of `word`, with its reading there. A word of one character is no example of itself. */
export function listWordItems(word: Word): ListItem[] {
  const codes = [...word.text];
  return codes.map((code, index) => ({
    code,
    reading: word.pinyin[index] === ERHUA_SYLLABLE ? 'ér' : word.pinyin[index],
    ...(codes.length > 1 && { word }),
  }));
}

/** Keeps the first item of each character. */
export function removeRepeatedItems<Item extends ListItem>(items: readonly Item[]): Item[] {
  const codes = new Set<string>();
  return items.filter(({ code }) => !codes.has(code) && codes.add(code));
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
    listWordItems(word).map((item, index) => ({
      item,
      entryIndex,
      characterIndex: item.word ? index : null,
    })),
  );
}
