import { computeOnce } from '../collections';
import { loadLevelLists } from '../curriculum/levelTables';
import { readVolumes } from '../curriculum/textbookTables';
import type { LexiconWord } from './lexicon';

/** The level of a character that the textbooks, or the HSK lists, do not have. */
const UNLISTED_LEVEL = 7;
const HSK_LEVEL_ID = /^hsk(\d)$/;
/** In levels, for each character after the second. */
const EXTRA_CHARACTER_PENALTY = 2.5;
/** In levels, for each tenfold increase in corpus frequency. */
const FREQUENCY_BONUS = 0.3;

/** The first grade whose writing or recognition list has each character. */
export const getCharacterGrades = computeOnce(() => {
  const pairs = readVolumes().flatMap(({ grade, lessons }) =>
    lessons
      .flatMap((lesson) => [...lesson.writing, ...lesson.recognition])
      .map(({ code }) => [code, grade] as const),
  );
  // A Map keeps the last entry of a key, which must be the lowest grade.
  return new Map(pairs.sort(([, a], [, b]) => b - a));
});

const getHskLevels = computeOnce(
  () =>
    new Map(
      [...loadLevelLists()].flatMap(([levelId, codes]) => {
        const level = HSK_LEVEL_ID.exec(levelId)?.[1];
        return level ? codes.map((code) => [code, Number(level)] as const) : [];
      }),
    ),
);

/** The mean of grade and HSK level, because pupils and foreign learners see the same example words. */
function calculateCharacterLevel(code: string): number {
  return (
    ((getCharacterGrades().get(code) ?? UNLISTED_LEVEL) + (getHskLevels().get(code) ?? UNLISTED_LEVEL)) / 2
  );
}

/** How hard `word` is as an example of `code`, in levels: its own level plus that of its hardest other character. */
export function calculateDifficulty(word: LexiconWord, code: string): number {
  const otherCodes = Array.from(word.text).filter((other) => other !== code);
  // A reduplication, such as 楚楚, has no other character to identify `code` by.
  const otherLevels = (otherCodes.length > 0 ? otherCodes : [code]).map(calculateCharacterLevel);
  return (
    word.level +
    Math.max(...otherLevels) +
    (word.pinyin.length - 2) * EXTRA_CHARACTER_PENALTY -
    Math.log10(word.frequency + 1) * FREQUENCY_BONUS
  );
}
