import { convertToToneMark, parseReading, type Word } from '@inkgrid/core';
import { polyphonic } from 'pinyin-pro';

import { readVolumes } from '../curriculum/textbookTables';
import { readTableRows, splitCell } from '../tableFile';
import { findCharacterEntries } from './cedict';
import { computeOnce, indexItems } from '../collections';
import { getWordFrequency } from './frequencies';
import { findWordsWithCharacter, isModernWord } from './lexicon';
import { listExplainedReadings } from './meaningTables';
import { extractSenses, SENSE_CLASSES } from './senses';

const getReadingOverrides = computeOnce(
  () =>
    new Map(
      ['dictionary/unihanReadings.tsv', 'dictionary/readings.tsv']
        .flatMap(readTableRows)
        .map(([code, cell]) => [code, splitCell(cell)]),
    ),
);

const getTextbookItems = computeOnce(() =>
  indexItems(
    readVolumes().flatMap(({ lessons }) =>
      lessons.flatMap((lesson) => [...lesson.writing, ...lesson.recognition]),
    ),
    (item) => [item.code],
  ),
);

/** The syllables that `code` has in `word`. */
function findSyllables(word: Word, code: string): string[] {
  return Array.from(word.text).flatMap((character, index) =>
    character === code ? [word.pinyin[index]] : [],
  );
}

/** pinyin-pro's readings, its default first. They include classical ones, such as 不 fǒu. */
function listCandidateReadings(code: string): string[] {
  return polyphonic(code, { type: 'array' })[0].filter((reading) => reading !== code && reading !== '');
}

/** The readings that a textbook teaches or that have a Chinese meaning. */
function listRequiredReadings(code: string): string[] {
  const taughtReadings = (getTextbookItems().get(code) ?? []).flatMap((item) => item.reading ?? []);
  return [...listExplainedReadings(code), ...taughtReadings];
}

/**
 * The candidates that have a sense in CC-CEDICT and, except for the default reading, a modern word. A character
 * that is in no modern word keeps each reading with a current sense.
 */
function listAttestedReadings(code: string, candidates: readonly string[]): string[] {
  const modernWords = findWordsWithCharacter(code).filter(isModernWord);
  const usedReadings = new Set(modernWords.flatMap((word) => findSyllables(word, code)));
  return candidates.filter((reading, index) => {
    const senses = findCharacterEntries(code)
      .filter((entry) => entry.pinyin[0] === reading)
      .flatMap(extractSenses);
    if (index === 0 || usedReadings.has(reading)) {
      return senses.length > 0;
    }
    return usedReadings.size === 0 && senses.some((sense) => sense.senseClass === SENSE_CLASSES.current);
  });
}

/** The corpus has no readings, so occurrences of `code` as a word by itself count for `defaultReading`. */
function sortByUsage(code: string, readings: readonly string[], defaultReading: string): string[] {
  const counts = new Map([[defaultReading, getWordFrequency(code)]]);
  for (const word of findWordsWithCharacter(code)) {
    for (const syllable of findSyllables(word, code)) {
      counts.set(syllable, (counts.get(syllable) ?? 0) + word.frequency);
    }
  }
  return readings.toSorted((a, b) => (counts.get(b) ?? 0) - (counts.get(a) ?? 0));
}

function deriveReadings(code: string): string[] {
  const candidates = listCandidateReadings(code);
  const readings = [...new Set([...listAttestedReadings(code, candidates), ...listRequiredReadings(code)])];
  if (readings.length > 0) {
    return sortByUsage(code, readings, readings[0]);
  }
  const cedictReadings = findCharacterEntries(code).map((entry) => entry.pinyin[0]);
  const sharedReadings = candidates.filter((reading) => cedictReadings.includes(reading));
  return [...sharedReadings, ...candidates, ...cedictReadings].slice(0, 1);
}

/** The modern readings of `code`, commonest first. */
export function getReadings(code: string): string[] {
  const overrides = getReadingOverrides().get(code);
  return overrides ? [...new Set([...overrides, ...listRequiredReadings(code)])] : deriveReadings(code);
}

function removeTone(reading: string): string {
  return convertToToneMark(parseReading(reading).spelling);
}

/** Whether `syllable` is `reading` without its stress, as jing in 眼睛 is jīng. The zi of 孩子 is a reading itself. */
function isUnstressedForm(syllable: string, code: string, reading: string): boolean {
  return (
    syllable === removeTone(reading) &&
    getReadings(code).filter((other) => removeTone(other) === syllable).length === 1
  );
}

/** The first of `words` in which `code` is read as `reading`. */
export function findWordWithReading<Item extends Word>(
  words: readonly Item[],
  code: string,
  reading: string,
): Item | undefined {
  return words.find((word) => {
    const [syllable] = findSyllables(word, code);
    return syllable !== undefined && (syllable === reading || isUnstressedForm(syllable, code, reading));
  });
}
