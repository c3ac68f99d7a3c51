import type { LevelId } from '@inkgrid/core';

import { readTableRows, writeTableRows } from '../sourceGlyphs/tableFile';
import { splitCell } from './wordCells';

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

function joinRows(fileName: string, parseCell: (cell: string) => string[]): Map<string, string[]> {
  const lists = new Map<string, string[]>();
  for (const [key, cell] of readTableRows(fileName)) {
    lists.set(key, [...(lists.get(key) ?? []), ...parseCell(cell)]);
  }
  return lists;
}

export function writeLevelLists(lists: Map<LevelId, string[]>): void {
  const comment =
    'Level id, characters. pre and primary: the 300 basic and 2,500 common characters of ' +
    `义务教育语文课程标准 (2022), through zispace/hanzi-chars. hsk: ${HSK_CREDIT}`;
  writeTableRows(CHARACTER_TABLE, comment, splitIntoRows(lists, CHARACTERS_PER_ROW, ''));
}

/** The characters that each level adds, in the order in which the app shows them. */
export function loadLevelLists(): Map<LevelId, string[]> {
  return joinRows(CHARACTER_TABLE, (cell) => Array.from(cell)) as Map<LevelId, string[]>;
}

export type HskBand = '1-4' | '5-9';

export function writeHskWords(bands: Map<HskBand, string[]>): void {
  const comment = `Band of levels, words of two or more characters that either syllabus teaches in it. ${HSK_CREDIT}`;
  writeTableRows(WORD_TABLE, comment, splitIntoRows(bands, WORDS_PER_ROW, ' '));
}

export function readHskWords(band: HskBand): string[] {
  return joinRows(WORD_TABLE, splitCell).get(band) ?? [];
}
