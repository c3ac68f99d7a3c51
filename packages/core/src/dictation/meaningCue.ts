import { getMeaningForReading, type Meaning } from '../data';

const MASK = '□';
const HAN_CHARACTERS = /\p{Unified_Ideograph}/gu;
const STANDARD_FORM = /(?<=“)[^”]+(?=”的(?:繁体|异体))/gu;

/** Whether the meaning calls its character a traditional or variant form, whose words fit the standard form too. */
export function namesStandardForm(meaning: Meaning): boolean {
  return (meaning.zh ?? '').search(STANDARD_FORM) >= 0;
}

/** The meaning of `reading`, without `hiddenCodes` or the name of a standard form. English keeps no Han character. */
export function createMeaningCue(
  meaning: Meaning,
  reading: string,
  hiddenCodes: ReadonlySet<string>,
): Meaning {
  const selectLine = (text?: string): string | undefined => text && getMeaningForReading(text, reading);
  return {
    zh: selectLine(meaning.zh)
      ?.replace(STANDARD_FORM, MASK)
      .replace(/[^]/gu, (code) => (hiddenCodes.has(code) ? MASK : code)),
    en: selectLine(meaning.en)?.replace(HAN_CHARACTERS, MASK),
  };
}
