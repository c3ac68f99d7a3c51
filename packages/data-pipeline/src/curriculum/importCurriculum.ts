import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Lesson, LevelId, ListItem, VolumeId, Word } from '@inkgrid/core';

import { getCharacterFrequency } from '../dictionary';
import { writeHskWords, writeLevelLists } from './levelTables';
import { getVolumeKey, listVolumeIds, readVolumes, writeTextbookTable } from './textbookTables';

interface ReferenceItem {
  char: string;
  pinyin: string;
}

interface ReferenceLesson extends Omit<Lesson, 'writing' | 'recognition' | 'words'> {
  writing: ReferenceItem[];
  recognition: ReferenceItem[];
  words: { word: string; pinyin: string }[];
}

type Syllabus = Record<string, { characters: string; words: string[] }>;

const HSK_LEVELS = [1, 2, 3, 4, 5, 6] as const;
const HSK_WORD_LEVELS = ['1', '2', '3', '4', '5', '6', '7-9'];

function readReference<Content>(referenceDirectory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(referenceDirectory, fileName), 'utf8')) as Content;
}

function convertItem({ char, pinyin }: ReferenceItem): ListItem {
  return { code: char, reading: pinyin };
}

function convertWord({ word, pinyin }: ReferenceLesson['words'][number]): Word {
  return { text: word, pinyin: pinyin.split(' ') };
}

function importTextbook(referenceDirectory: string, id: VolumeId): void {
  const { edition, lessons } = readReference<{ edition: string; lessons: ReferenceLesson[] }>(
    referenceDirectory,
    `textbooks/${getVolumeKey(id)}.json`,
  );
  writeTextbookTable(
    id,
    edition,
    lessons.map((lesson) => ({
      ...lesson,
      // The source repeats the title as the label of an unnumbered lesson.
      label: lesson.label === lesson.title ? null : lesson.label,
      writing: lesson.writing.map(convertItem),
      recognition: lesson.recognition.map(convertItem),
      words: lesson.words.map(convertWord),
    })),
  );
}

function sortByFrequency(characters: string): string[] {
  return Array.from(characters).sort((a, b) => getCharacterFrequency(b) - getCharacterFrequency(a));
}

/** The order in which the textbooks first teach `characters`; those that they never teach come last. */
function sortByFirstLesson(characters: string): string[] {
  const taughtCodes = readVolumes()
    .flatMap((volume) => volume.lessons)
    .flatMap((lesson) => [...lesson.recognition, ...lesson.writing])
    .map((item) => item.code)
    .filter((code) => characters.includes(code));
  return [...new Set([...taughtCodes, ...sortByFrequency(characters)])];
}

/** `有（一）点儿` gives 有点儿; `因为……所以……` gives 因为 and 所以. */
function extractWords(syllabusEntry: string): string[] {
  return syllabusEntry.replace(/（.*?）/g, '').match(/\p{Script=Han}{2,}/gu) ?? [];
}

function importHskWords(syllabuses: Syllabus[]): void {
  const entries = HSK_WORD_LEVELS.flatMap((level) =>
    syllabuses
      .flatMap((syllabus) => syllabus[level]?.words ?? [])
      .flatMap(extractWords)
      .map((word) => [word, parseInt(level, 10)] as const),
  );
  // A Map keeps the last entry of a key, which must be the lowest level.
  writeHskWords(new Map(entries.toReversed()));
}

/** Regenerates the textbook, level and HSK word tables from the transcriptions in `referenceDirectory`. */
export function importCurriculum(referenceDirectory: string): void {
  for (const id of listVolumeIds('6-3')) {
    importTextbook(referenceDirectory, id);
  }
  const standard = readReference<Record<string, string>>(referenceDirectory, 'curriculum/characters.json');
  const hsk2012 = readReference<Syllabus>(referenceDirectory, 'hsk/hsk2-2012.json');
  const hsk2025 = readReference<Syllabus>(referenceDirectory, 'hsk/hsk3-2025.json');
  writeLevelLists(
    new Map<LevelId, string[]>([
      ['pre', Array.from(standard.basic300)],
      ['primary', sortByFirstLesson(standard.common2500)],
      ...HSK_LEVELS.map(
        (level) => [`hsk${level}` as const, sortByFrequency(hsk2012[level].characters)] as const,
      ),
      ...HSK_LEVELS.map(
        (level) => [`hsk2025-${level}` as const, sortByFrequency(hsk2025[level].characters)] as const,
      ),
    ]),
  );
  importHskWords([hsk2012, hsk2025]);
}
