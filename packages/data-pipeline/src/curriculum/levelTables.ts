import type { LevelId } from '@inkgrid/core';

import { indexItems } from '../collections';
import { readTableRows, splitCell, writeTableRows } from '../tableFile';

const CHARACTER_TABLE = 'levelCharacters.tsv';
const WORD_TABLE = 'hskWords.tsv';
const CHARACTERS_PER_ROW = 50;
const WORDS_PER_ROW = 20;
const HSK_CREDIT =
  'HSK 2.0 (2012) and the 2025 syllabus, through becky82/mteh and krmanik/HSK-3.0 (CC BY-SA 4.0).';

function splitIntoRows(lists: Map<string, string[]>, rowLength: number, separator: string): string[][] {
  return [...lists].flatMap(([key, entries]) =>
    Array.from({ length: Math.ceil(entries.length / rowLength) }, (_, rowIndex) => [
      key,
      entries.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength).join(separator),
    ]),
  );
}

export function writeLevelLists(lists: Map<LevelId, string[]>): void {
  const comment =
    'Level id, characters. pre and primary: the 300 basic and 2,500 common characters of ' +
    `义务教育语文课程标准 (2022), through zispace/hanzi-chars. hsk: ${HSK_CREDIT}`;
  writeTableRows(CHARACTER_TABLE, comment, splitIntoRows(lists, CHARACTERS_PER_ROW, ''));
}

/** The characters that each level adds, in the order in which the app shows them. */
export function loadLevelLists(): Map<LevelId, string[]> {
  const rowsByLevel = indexItems(readTableRows(CHARACTER_TABLE), ([levelId]) => [levelId]);
  return new Map(
    [...rowsByLevel].map(([levelId, rows]) => [
      levelId as LevelId,
      rows.flatMap(([, cell]) => Array.from(cell)),
    ]),
  );
}

/** `wordLevels` gives each word the lowest level that teaches it; 7 stands for 7 to 9. */
export function writeHskWords(wordLevels: Map<string, number>): void {
  const comment = `Lowest level in either syllabus (7 is 7 to 9), words of two or more characters. ${HSK_CREDIT}`;
  const lists = indexItems([...wordLevels.keys()].sort(), (word) => [String(wordLevels.get(word))]);
  const sortedLists = new Map([...lists].sort(([a], [b]) => Number(a) - Number(b)));
  writeTableRows(WORD_TABLE, comment, splitIntoRows(sortedLists, WORDS_PER_ROW, ' '));
}

export function readHskWords(): Map<string, number> {
  return new Map(
    readTableRows(WORD_TABLE).flatMap(([level, cell]) =>
      splitCell(cell).map((word) => [word, Number(level)] as const),
    ),
  );
}
