import type { Word } from '@inkgrid/core';

import { readTableRows, splitCell } from '../tableFile';

const WORD_ENTRY = /^(\p{Script=Han}+)(\P{Script=Han}+)$/u;
const SYLLABLE_SEPARATOR = '-';

/** Formats a word as a table entry, such as `妈妈mā-ma`. */
export function formatWord({ text, pinyin }: Word): string {
  return text + pinyin.join(SYLLABLE_SEPARATOR);
}

export function parseWord(entry: string): Word {
  const [, text = '', syllables = ''] = WORD_ENTRY.exec(entry) ?? [];
  const pinyin = syllables.split(SYLLABLE_SEPARATOR);
  if (pinyin.length !== Array.from(text).length) {
    throw new Error(`Table entry "${entry}" must be Han characters followed by one syllable for each.`);
  }
  return { text, pinyin };
}

export function parseWords(cell: string): Word[] {
  return splitCell(cell).map(parseWord);
}

/** Reads a table whose rows are space-separated word entries. */
export function readWordTable(fileName: string): Word[] {
  return readTableRows(fileName).flatMap(([cell]) => parseWords(cell));
}
