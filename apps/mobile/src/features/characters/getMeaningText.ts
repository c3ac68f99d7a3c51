import type { Meaning } from '@inkgrid/core';
import type { Language } from '../../locales/stringTable';

/** The meaning in `language`, else in the other language. */
export function getMeaningText(meaning: Meaning, language: Language): string | undefined {
  return meaning[language] ?? meaning.zh ?? meaning.en;
}
