import { getWordEntries, type CedictEntry } from './cedict';
import { isSafeSense } from './childSafety';

/** From most to least useful. A meaning shows only the senses of the best class that its reading has. */
export const SENSE_CLASSES = { current: 0, usage: 1, datedOrName: 2, radical: 3 } as const;

export interface Sense {
  /** Near synonyms, as plain English. */
  glosses: string[];
  senseClass: number;
}

const VARIANT_REFERENCE =
  /^(?:\([^)]*\) )?(?:[\w-]+ ){0,3}(?:variant of|same as|equivalent of|(?:old|archaic|ancient) form of) (\p{Script=Han})(?!\p{Script=Han})/u;
const WORD_REFERENCE = /^(?:\([^)]*\) )?(?:used in|see) (\p{Script=Han}{2,})/u;
const METADATA = /^\(?(CL:|([\w.]+ )?pr\.|also (written|pron)|see also|opposite:)/;
const RADICAL_NOTE = /Kangxi radical|radical in Chinese/;
const DATED_LABEL =
  /^\([^)]*\b(old|archaic|literary|classical|dialect|Tw|Cantonese|HK|arch|Buddhism|TCM)\b|\((old|archaic|literary|classical|dialect|Tw|Cantonese)\)$/i;
const NAME_NOTE = /\bsurname\b|used in (\w+ )?names/;
const PARENTHESES = / ?\((?:[^()]|\([^()]*\))*\)/g;
const CLUTTER_IN_PARENTHESES = /bound form|CL:|pr\.|Kangxi|Note:|lit\. and fig\.|\p{Script=Han}/u;
const ABBREVIATIONS: Record<string, string> = {
  sth: 'something',
  sb: 'someone',
  'abbr. for': 'short for',
  'coll.': 'informal',
  'onom.': 'sound',
};
const ABBREVIATION = /\b(?:sth\b|sb\b|abbr\. for|coll\.|onom\.)/g;
const MAX_PARENTHESES_LENGTH = 45;
/** A semicolon that is not inside parentheses. */
const GLOSS_SEPARATOR = /; (?![^(]*\))/;

/** The character that `entry` is a variant of, if its first sense says so. */
export function findVariantTarget(entry: CedictEntry): string | undefined {
  return VARIANT_REFERENCE.exec(removeMarkup(entry.senses[0]))?.[1];
}

/** Whether `sense` is labelled as old, literary or regional. */
export function isDatedSense(sense: string): boolean {
  return DATED_LABEL.test(sense);
}

/** Removes the traditional spelling and the numbered pinyin of each cross-reference. */
function removeMarkup(sense: string): string {
  return sense.replace(/\p{Script=Han}+\|/gu, '').replace(/ ?\[[^\]]*\]/g, '');
}

function splitGlosses(plainSense: string): string[] {
  const text = plainSense.replace(/\(bound form\) ?/g, '');
  const shortText = text.replace(PARENTHESES, (note) =>
    CLUTTER_IN_PARENTHESES.test(note) || note.length > MAX_PARENTHESES_LENGTH ? '' : note,
  );
  // A grammatical particle is explained by a note alone. A colon would read as the label of a reading.
  return (shortText.trim() || text.replace(/^\((.*)\)$/, '$1'))
    .replace(ABBREVIATION, (abbreviation) => ABBREVIATIONS[abbreviation])
    .replaceAll(': ', ', ')
    .split(GLOSS_SEPARATOR)
    .map((gloss) => gloss.trim())
    .filter((gloss) => gloss !== '' && !METADATA.test(gloss));
}

/** 蝌 has no meaning by itself, so it is explained by its word: `used in 蝌蚪 (tadpole)`. */
function explainByWord(text: string): Sense[] {
  const [sense] = getWordEntries().get(text)?.[0].senses ?? [];
  if (sense !== undefined && !isSafeSense(sense)) {
    return [];
  }
  const [gloss = ''] = splitGlosses(removeMarkup(sense ?? '').replace(PARENTHESES, ''));
  const hasGloss = /^[^\p{Script=Han}]+$/u.test(gloss);
  return [{ glosses: [`used in ${text}${hasGloss ? ` (${gloss})` : ''}`], senseClass: SENSE_CLASSES.usage }];
}

function classifySense(sense: string, entry: CedictEntry): number {
  if (RADICAL_NOTE.test(sense)) {
    return SENSE_CLASSES.radical;
  }
  const isName = entry.isProperName || NAME_NOTE.test(sense);
  return isName || isDatedSense(sense) ? SENSE_CLASSES.datedOrName : SENSE_CLASSES.current;
}

/** The senses of `entry` that children may see. */
export function extractSenses(entry: CedictEntry): Sense[] {
  return entry.senses
    .map(removeMarkup)
    .filter((sense) => isSafeSense(sense) && !METADATA.test(sense) && !VARIANT_REFERENCE.test(sense))
    .flatMap((sense) => {
      const word = WORD_REFERENCE.exec(sense)?.[1];
      return word
        ? explainByWord(word)
        : { glosses: splitGlosses(sense), senseClass: classifySense(sense, entry) };
    });
}
