import { findCharacterEntries, type CedictEntry } from './cedict';
import { findTraditionalWords } from './lexicon';
import { findEnglishOverride } from './meaningTables';
import { extractSenses, findVariantTarget, type Sense } from './senses';
import { findStandardForm } from './standardForms';

const MAX_MEANING_LENGTH = 60;
const MAX_GLOSS_COUNT = 4;
const MAX_GLOSSES_PER_SENSE = 2;
const RELATION_LABELS = { traditional: 'traditional form of', variant: 'variant of' };

/** How often the traditional form of `entry` occurs in words with the entry's reading. */
function countUsage(entry: CedictEntry): number {
  return findTraditionalWords(entry.traditional)
    .filter((word) => word.pinyin.includes(entry.pinyin[0]))
    .reduce((total, word) => total + word.frequency, 0);
}

/** One simplified character may merge several traditional ones (面 and 麵), so each gives a gloss in turn. */
function interleaveGlosses(sensesByEntry: readonly Sense[][]): string[] {
  const bestClass = Math.min(...sensesByEntry.flat().map((sense) => sense.senseClass));
  const glosses = sensesByEntry.flatMap((senses, entryIndex) =>
    senses
      .filter((sense) => sense.senseClass === bestClass)
      .flatMap((sense) => sense.glosses.slice(0, MAX_GLOSSES_PER_SENSE))
      .map((text, glossIndex) => ({ text, rank: glossIndex + entryIndex })),
  );
  return [...new Set(glosses.sort((a, b) => a.rank - b.rank).map((gloss) => gloss.text))];
}

function joinGlosses(glosses: readonly string[]): string | undefined {
  const shownGlosses = glosses.slice(0, MAX_GLOSS_COUNT);
  while (shownGlosses.length > 1 && shownGlosses.join('; ').length > MAX_MEANING_LENGTH) {
    shownGlosses.pop();
  }
  return shownGlosses.join('; ') || undefined;
}

function summarizeEntries(entries: readonly CedictEntry[]): string | undefined {
  const sortedEntries =
    entries.length > 1
      ? entries.toSorted(
          (a, b) => Number(a.isProperName) - Number(b.isProperName) || countUsage(b) - countUsage(a),
        )
      : entries;
  return joinGlosses(interleaveGlosses(sortedEntries.map(extractSenses)));
}

/** The entries of `reading`. Where the sources disagree on a character's only reading, all of its entries. */
function selectEntries(code: string, reading: string, isOnlyReading: boolean): CedictEntry[] {
  const entries = findCharacterEntries(code);
  const readingEntries = entries.filter((entry) => entry.pinyin[0] === reading);
  return readingEntries.length === 0 && isOnlyReading ? entries : readingEntries;
}

function findOwnMeaning(code: string, reading: string, isOnlyReading: boolean): string | undefined {
  return findEnglishOverride(code, reading) ?? summarizeEntries(selectEntries(code, reading, isOnlyReading));
}

/** A short English meaning of `code` when read as `reading`. */
export function findEnglishMeaning(
  code: string,
  reading: string,
  isOnlyReading: boolean,
): string | undefined {
  const ownMeaning = findOwnMeaning(code, reading, isOnlyReading);
  const standardForm = findStandardForm(code, reading);
  const [variantTarget] = selectEntries(code, reading, isOnlyReading).flatMap(
    (entry) => findVariantTarget(entry) ?? [],
  );
  const target = standardForm?.code ?? (ownMeaning ? undefined : variantTarget);
  if (target === undefined) {
    return ownMeaning;
  }
  const meaning = findEnglishOverride(target, reading) ?? ownMeaning ?? findOwnMeaning(target, reading, true);
  const reference = `${RELATION_LABELS[standardForm?.relation ?? 'variant']} ${target}`;
  return meaning ? `${meaning} (${reference})` : reference;
}
