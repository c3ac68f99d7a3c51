import type { ReadingTable, Word } from '@inkgrid/core';
import type { AssetSources } from './assetSources';
import { groupValues } from './groupValues';

export function createReadingTable({ characters, words }: AssetSources): ReadingTable {
  const commonestReadings = new Map(characters.map(({ code, pinyin }) => [code, pinyin[0] ?? '']));
  const commonestWords = [...groupValues(words.map((word) => [word.text, word])).values()].map(
    ([word]) => word,
  );
  const wordsByFirstCode = groupValues(
    commonestWords
      .toSorted((first, second) => second.pinyin.length - first.pinyin.length)
      .map((word) => [Array.from(word.text)[0], word]),
  );

  function encodeWord({ text, pinyin }: Word): string {
    const isDefault = Array.from(text).every((code, index) => commonestReadings.get(code) === pinyin[index]);
    return isDefault ? text : [text, ...pinyin].join(' ');
  }

  return Object.fromEntries(
    [...commonestReadings].map(([code, reading]) => [
      code,
      [reading, ...(wordsByFirstCode.get(code) ?? []).map(encodeWord)].join('|'),
    ]),
  );
}
