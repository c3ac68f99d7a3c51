import type { Lesson, ListItem, Volume, Word } from '@inkgrid/core';

import { computeOnce } from '../dictionary/collections';
import { convertToWord } from '../dictionary/exampleWords';
import { findWord, findWordsWithCharacter, isModernWord, type LexiconWord } from '../dictionary/lexicon';
import { findWordWithReading } from '../dictionary/readings';
import { readVolumes } from './textbookTables';
import { readWordTable } from './wordCells';

const MAX_TITLE_WORD_LENGTH = 4;

const getFallbackWords = computeOnce(() => readWordTable('textbooks/dictationWords.tsv'));

/** The dictionary words in `title`, best tier first. */
function findTitleWords(title: string): Word[] {
  const characters = Array.from(title);
  const words: LexiconWord[] = [];
  for (let length = 2; length <= MAX_TITLE_WORD_LENGTH; length++) {
    for (let start = 0; start + length <= characters.length; start++) {
      const word = findWord(characters.slice(start, start + length).join(''));
      if (word && isModernWord(word)) {
        words.push(word);
      }
    }
  }
  return words.sort((a, b) => a.tier - b.tier);
}

/** Within a tier, two-character words come first: they identify a character most plainly when spoken. */
function compareDictationWords(a: LexiconWord, b: LexiconWord): number {
  return a.tier - b.tier || Number(a.pinyin.length > 2) - Number(b.pinyin.length > 2);
}

/** A word of another lesson that a pupil in `grade` has reached, else the best modern word, else a fallback word. */
function findOtherWord(code: string, reading: string, grade: number): Word | undefined {
  const words = findWordsWithCharacter(code).filter(isModernWord).sort(compareDictationWords);
  const taughtWords = words.filter((word) => word.grade !== null && word.grade <= grade);
  return findWordWithReading([...taughtWords, ...words, ...getFallbackWords()], code, reading);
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
