import type { ListItem, Word } from './character';

export type SchoolSystem = '5-4' | '6-3';
export type Term = 1 | 2;
export type ListType = 'writing' | 'recognition' | 'words';

export const GRADE_COUNTS: Record<SchoolSystem, number> = { '5-4': 5, '6-3': 6 };

export interface VolumeId {
  system: SchoolSystem;
  grade: number;
  term: Term;
}

export interface LessonId extends VolumeId {
  /** Position in the volume, from 1. Printed labels restart in each section, so they are not keys. */
  order: number;
}

export interface Lesson {
  order: number;
  section: string;
  /** The printed lesson number; null for an unnumbered lesson such as 语文园地. */
  label: string | null;
  title: string;
  unit: number | null;
  writing: readonly ListItem[];
  recognition: readonly ListItem[];
  words: readonly Word[];
}

export interface Volume extends VolumeId {
  edition: string;
  /** The system whose book supplied the lists; differs from `system` for an inferred volume. */
  sourceSystem: SchoolSystem;
  lessons: readonly Lesson[];
}

/** `hsk1` to `hsk6` are HSK 2.0; the `hsk2025-` ids are the 2025 syllabus. */
export const LEVEL_IDS = [
  'pre',
  'primary',
  'hsk1',
  'hsk2',
  'hsk3',
  'hsk4',
  'hsk5',
  'hsk6',
  'hsk2025-1',
  'hsk2025-2',
  'hsk2025-3',
  'hsk2025-4',
  'hsk2025-5',
  'hsk2025-6',
] as const;

export type LevelId = (typeof LEVEL_IDS)[number];
