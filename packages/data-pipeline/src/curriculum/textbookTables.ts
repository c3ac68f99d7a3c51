import type { Lesson, ListItem, SchoolSystem, Term, Volume, VolumeId, Word } from '@inkgrid/core';
import { GRADE_COUNTS } from '@inkgrid/core';

import { readTableRows, splitCell, writeTableRows } from '../tableFile';
import { formatWord, parseWord } from './wordCells';

const TERMS: readonly Term[] = [1, 2];
const CORRECTIONS_TABLE = 'textbooks/corrections.tsv';
const TEXTBOOK_COMMENT =
  'Lists, readings and titles of 统编版《语文》 (人民教育出版社), through Fusyong/textbook-parser. ' +
  'The edition, then one lesson a row: section, label, unit, title, writing list, recognition list, word list.';

export function listVolumeIds(system: SchoolSystem): VolumeId[] {
  return Array.from({ length: GRADE_COUNTS[system] }, (_, index) =>
    TERMS.map((term) => ({ system, grade: index + 1, term })),
  ).flat();
}

/** For example `6-3/2-1`: the path of the volume below `textbooks/`, without an extension. */
export function getVolumeKey({ system, grade, term }: VolumeId): string {
  return `${system}/${grade}-${term}`;
}

function formatItems(items: readonly ListItem[]): string {
  return items.map(({ code, reading = '' }) => code + reading).join(' ');
}

export function writeTextbookTable(id: VolumeId, edition: string, lessons: readonly Lesson[]): void {
  const rows = lessons.map((lesson) => [
    lesson.section,
    lesson.label ?? '',
    String(lesson.unit ?? ''),
    lesson.title,
    formatItems(lesson.writing),
    formatItems(lesson.recognition),
    lesson.words.map(formatWord).join(' '),
  ]);
  writeTableRows(`textbooks/${getVolumeKey(id)}.tsv`, TEXTBOOK_COMMENT, [[edition], ...rows]);
}

function convertToItem({ text, pinyin }: Word): ListItem {
  return { code: text, reading: pinyin[0] };
}

/** `corrections` maps a recorded entry, such as `觉jiào`, to the entry that replaces it. */
function parseLesson(row: readonly string[], order: number, corrections: Map<string, string>): Lesson {
  const [section, label, unit, title, ...listCells] = row;
  const [writing = [], recognition = [], words = []] = listCells.map((cell) =>
    splitCell(cell).map((entry) => parseWord(corrections.get(entry) ?? entry)),
  );
  return {
    order,
    section,
    label: label || null,
    title,
    unit: unit ? Number(unit) : null,
    writing: writing.map(convertToItem),
    recognition: recognition.map(convertToItem),
    words,
  };
}

function readTextbookTable(id: VolumeId): Volume {
  const volumeKey = getVolumeKey(id);
  const [[edition], ...rows] = readTableRows(`textbooks/${volumeKey}.tsv`);
  const volumeCorrections = readTableRows(CORRECTIONS_TABLE).filter(([key]) => key === volumeKey);
  const lessons = rows.map((row, index) => {
    const order = index + 1;
    const corrections = volumeCorrections
      .filter(([, correctedOrder]) => Number(correctedOrder) === order)
      .map(([, , recorded, corrected]) => [recorded, corrected] as const);
    return parseLesson(row, order, new Map(corrections));
  });
  return { ...id, edition, sourceSystem: id.system, lessons };
}

/** Every volume that `textbooks/volumes.tsv` lists, with corrected readings and no dictation words. */
export function readVolumes(): Volume[] {
  return readTableRows('textbooks/volumes.tsv').map(([system, grade, term, sourceSystem]) => ({
    ...readTextbookTable({
      system: sourceSystem as SchoolSystem,
      grade: Number(grade),
      term: Number(term) as Term,
    }),
    system: system as SchoolSystem,
  }));
}
