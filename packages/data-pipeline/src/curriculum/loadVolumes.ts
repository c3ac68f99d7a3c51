import type { Volume } from '@inkgrid/core';

import { addDictationWords } from '../dictionary';
import { readVolumes } from './textbookTables';

/** The volumes of both systems. Each list item has the lesson's reading and, if one exists, a word for dictation. */
export function loadVolumes(): Volume[] {
  return readVolumes().map((volume) => ({
    ...volume,
    lessons: volume.lessons.map((lesson) => addDictationWords(lesson, volume.grade)),
  }));
}
