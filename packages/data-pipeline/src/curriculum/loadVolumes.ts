import type { Lesson, ListItem, Volume, Word } from '@inkgrid/core';

import { convertToWord } from '../dictionary/exampleWords';
import { findWord, findWordsWithCharacter } from '../dictionary/lexicon';
import { findWordWithReading } from '../dictionary/readings';
import { readVolumes } from './textbookTables';

const MAX_TITLE_WORD_LENGTH = 4;

/** The dictionary words in `title`, shortest first. */
function findTitleWords(title: string): Word[] {
  const characters = Array.from(title);
  const words: Word[] = [];
  for (let length = 2; length <= MAX_TITLE_WORD_LENGTH; length++) {
    for (let start = 0; start + length <= characters.length; start++) {
      const word = findWord(characters.slice(start, start + length).join(''));
      if (word) {
        words.push(word);
      }
    }
  }
  return words;
}

/** A word of another lesson that a pupil in `grade` has reached, or else the best dictionary word. */
function findOtherWord(code: string, reading: string, grade: number): Word | undefined {
  const words = findWordsWithCharacter(code);
  const taughtWords = words.filter((word) => word.grade !== null && word.grade <= grade);
  return findWordWithReading(taughtWords, code, reading) ?? findWordWithReading(words, code, reading);
}

function addDictationWords(lesson: Lesson, grade: number): Lesson {
  const lessonWords = [...lesson.words, ...findTitleWords(lesson.title)];
  const addWord = (item: ListItem): ListItem => {
    const { code, reading = '' } = item;
    const word = findWordWithReading(lessonWords, code, reading) ?? findOtherWord(code, reading, grade);
    return word ? { ...item, word: convertToWord(word) } : item;
  };
  return { ...lesson, writing: lesson.writing.map(addWord), recognition: lesson.recognition.map(addWord) };
}

/** The volumes of both systems. Each list item has the lesson's reading and, if one exists, a word for dictation. */
export function loadVolumes(): Volume[] {
  return readVolumes().map((volume) => ({
    ...volume,
    lessons: volume.lessons.map((lesson) => addDictationWords(lesson, volume.grade)),
  }));
}
