import {
  type CharacterLibrary,
  type ListItem,
  listWordItems,
  removeRepeatedItems,
  type Word,
} from '@inkgrid/core';

/** The distinct characters of `text` that have no stroke data. Only pasted text can hold one. */
export async function findUnwritableCodes(library: CharacterLibrary, text: string): Promise<string[]> {
  const codes = [...new Set(text)];
  const characters = await Promise.all(codes.map((code) => library.loadCharacter(code)));
  return codes.filter((_, index) => !characters[index]?.glyph);
}

export function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join('');
}

/** The distinct characters of `words` that can be practised and tested. */
export async function loadWritableItems(
  library: CharacterLibrary,
  words: readonly Word[],
): Promise<ListItem[]> {
  const unwritableCodes = await findUnwritableCodes(library, joinWords(words));
  return removeRepeatedItems(words.flatMap(listWordItems)).filter(
    ({ code }) => !unwritableCodes.includes(code),
  );
}
