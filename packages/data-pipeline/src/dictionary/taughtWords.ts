import { readHskWords } from '../curriculum/levelTables';
import { readVolumes } from '../curriculum/textbookTables';
import { readWordTable } from '../curriculum/wordCells';
import { computeOnce } from '../collections';

/** A word of a textbook, of an HSK syllabus or of the table of everyday words. */
interface TaughtWord {
  /** The lower of its HSK level and its grade. */
  level: number;
  /** The first grade whose textbook has the word. */
  grade?: number;
  /** The HSK syllabuses give none. */
  pinyin?: readonly string[];
}

const EVERYDAY_LEVEL = 2;

export const getTaughtWords = computeOnce(() => {
  const words = new Map<string, TaughtWord>();
  const addWord = (text: string, word: TaughtWord): void => {
    const knownWord = words.get(text) ?? word;
    words.set(text, { ...word, ...knownWord, level: Math.min(knownWord.level, word.level) });
  };

  for (const { grade, lessons } of readVolumes().toSorted((a, b) => a.grade - b.grade)) {
    for (const { text, pinyin } of lessons.flatMap((lesson) => lesson.words)) {
      addWord(text, { level: grade, grade, pinyin });
    }
  }
  for (const [text, level] of readHskWords()) {
    addWord(text, { level });
  }
  for (const { text, pinyin } of readWordTable('dictionary/everydayWords.tsv')) {
    addWord(text, { level: EVERYDAY_LEVEL, pinyin });
  }
  return words;
});
