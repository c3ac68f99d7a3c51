import type { Lesson, ListItem, Word } from '@inkgrid/core';

import { sortByScore } from '../collections';
import { findPreferredWords } from './exampleWords';
import { convertToWord, findWord, findWordsWithCharacter, isModernWord, type LexiconWord } from './lexicon';
import { findWordWithReading } from './readings';
import { calculateDifficulty, getCharacterGrades } from './wordDifficulty';

/** A longer word, such as an idiom, competes with the dictionary's words even in its own lesson. */
const MAX_LESSON_WORD_LENGTH = 3;
/** In levels of difficulty, for a word with a character that only a later grade teaches. */
const LATER_CHARACTER_PENALTY = 3;
/** In levels of difficulty, for a word that a textbook has taught by the pupil's grade. */
const TAUGHT_WORD_BONUS = 3;

/** The dictionary words in `title`, best tier first. */
function findTitleWords(title: string): Word[] {
  const characters = Array.from(title);
  const words: LexiconWord[] = [];
  for (let length = 2; length <= MAX_LESSON_WORD_LENGTH; length++) {
    for (let start = 0; start + length <= characters.length; start++) {
      const word = findWord(characters.slice(start, start + length).join(''));
      if (word && isModernWord(word)) {
        words.push(word);
      }
    }
  }
  return sortByScore(words, (word) => word.tier);
}

/** The modern words with `code`, easiest first for a pupil in `grade`. */
function listGradedWords(code: string, grade: number): Word[] {
  const isLaterCharacter = (other: string): boolean =>
    other !== code && (getCharacterGrades().get(other) ?? Infinity) > grade;
  return sortByScore(
    findWordsWithCharacter(code).filter(isModernWord),
    (word) =>
      calculateDifficulty(word, code) +
      (Array.from(word.text).some(isLaterCharacter) ? LATER_CHARACTER_PENALTY : 0) -
      (word.grade !== null && word.grade <= grade ? TAUGHT_WORD_BONUS : 0),
  );
}

/** Gives each item of `lesson` the word in which dictation says it, if one has the item's reading. */
export function addDictationWords(lesson: Lesson, grade: number): Lesson {
  const lessonWords = sortByScore(lesson.words, (word) => word.pinyin.length).filter(
    (word) => word.pinyin.length <= MAX_LESSON_WORD_LENGTH,
  );
  const titleWords = findTitleWords(lesson.title);
  const addWord = (item: ListItem): ListItem => {
    const { code, reading = '' } = item;
    const word =
      findWordWithReading([...lessonWords, ...findPreferredWords(code), ...titleWords], code, reading) ??
      findWordWithReading(listGradedWords(code, grade), code, reading);
    return word ? { ...item, word: convertToWord(word) } : item;
  };
  return { ...lesson, writing: lesson.writing.map(addWord), recognition: lesson.recognition.map(addWord) };
}
