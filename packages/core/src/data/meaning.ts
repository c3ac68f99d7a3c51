/** A line of a polyphone's meaning: `cháng：距离大。` in Chinese, `cháng: long` in English. */
const READING_LINE = /^([a-z\u00E0-\u036F\u1E3F]+)(?:：|: )(.+)$/;

/**
 * The part of a `Meaning` text that explains `reading`. A text that is not split by reading is returned whole;
 * one that is split and has no line for `reading` gives undefined.
 */
export function getMeaningForReading(text: string, reading: string): string | undefined {
  const matches = text.split('\n').map((line) => READING_LINE.exec(line));
  if (matches.includes(null)) {
    return text;
  }
  return matches.find((match) => match?.[1] === reading)?.[2];
}
