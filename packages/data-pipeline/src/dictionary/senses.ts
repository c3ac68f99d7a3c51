import type { CedictEntry } from './cedict';
import { isSafeSense } from './childSafety';

/** From most to least useful. A meaning shows only the senses of the best class that its reading has. */
export const SENSE_CLASSES = { current: 0, dated: 1, name: 2, usage: 3 } as const;

export interface Sense {
  text: string;
  senseClass: number;
}

const VARIANT_REFERENCE =
  /^(?:\([^)]*\) )?(?:[\w-]+ ){0,3}(?:variant of|same as|equivalent of|old form of|archaic form of) (?:\p{Script=Han}\|)?(\p{Script=Han})(?!\p{Script=Han})/u;
const METADATA =
  /^\(?(CL:|(also |Taiwan |colloquial |old |often )?pr\. |also written|see also|Taiwan pr|also pron)/;
const USAGE_NOTE =
  /^\(?(used in|see|abbr\. for) \p{Script=Han}|variant of|Kangxi radical|radical in Chinese/u;
const DATED_LABEL =
  /^\((old|archaic|literary|classical|dialect|Tw|Cantonese|HK|Buddhism|TCM)\b|\((old|archaic|literary|classical|dialect|Tw|Cantonese)\)$/i;
const SURNAME = /\bsurname\b/;
const PARENTHESES = / ?\((?:[^()]|\([^()]*\))*\)/g;
const CLUTTER_IN_PARENTHESES = /bound form|CL:|pr\. |Kangxi|Note:|\p{Script=Han}/u;
const MAX_PARENTHESES_LENGTH = 45;

/** The character that `entry` is a variant of, if its first sense says so. */
export function findVariantTarget(entry: CedictEntry): string | undefined {
  return VARIANT_REFERENCE.exec(entry.senses[0])?.[1];
}

function removeMarkup(sense: string): string {
  return sense.replace(/\p{Script=Han}+\|/gu, '').replace(/ ?\[[^\]]*\]/g, '');
}

function cleanSense(sense: string): string {
  const text = removeMarkup(sense).replace(/\(bound form\) ?/g, '');
  const shortText = text.replace(PARENTHESES, (note) =>
    CLUTTER_IN_PARENTHESES.test(note) || note.length > MAX_PARENTHESES_LENGTH ? '' : note,
  );
  // A grammatical particle is explained by a note alone. A colon would read as the label of a reading.
  return (shortText.trim() || text.replace(/^\((.*)\)$/, '$1'))
    .replace(/\bsth\b/g, 'something')
    .replace(/\bsb\b/g, 'someone')
    .replaceAll(': ', ', ');
}

function classifySense(sense: string, entry: CedictEntry): number {
  if (USAGE_NOTE.test(sense.replace(/(?<=.) \(.*\)$/, ''))) {
    return SENSE_CLASSES.usage;
  }
  if (entry.isProperName || SURNAME.test(sense)) {
    return SENSE_CLASSES.name;
  }
  return DATED_LABEL.test(sense) ? SENSE_CLASSES.dated : SENSE_CLASSES.current;
}

/** The senses of `entry` that children may see, as plain English. */
export function extractSenses(entry: CedictEntry): Sense[] {
  return entry.senses
    .filter((sense) => isSafeSense(sense) && !METADATA.test(sense) && !VARIANT_REFERENCE.test(sense))
    .map((sense) => ({ text: cleanSense(sense), senseClass: classifySense(sense, entry) }));
}
