import { createContext, useContext } from 'react';

export type Language = 'zh' | 'en';

export type StringTable<Strings> = Record<Language, Strings>;

export const LanguageContext = createContext<Language>('zh');

/** The Chinese strings define the table's shape, so a missing English string is a type error. */
export function defineStrings<Strings>(table: { zh: Strings; en: NoInfer<Strings> }): StringTable<Strings> {
  return table;
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useStrings<Strings>(table: StringTable<Strings>): Strings {
  return table[useLanguage()];
}

/** Formats an English count with a regular plural: `1 stroke`, `4 strokes`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
