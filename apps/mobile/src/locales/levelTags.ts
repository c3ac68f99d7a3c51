import { defineStrings } from './stringTable';

const HSK_TAGS = { hsk1: 'HSK 1', hsk2: 'HSK 2', hsk3: 'HSK 3', hsk4: 'HSK 4', hsk5: 'HSK 5', hsk6: 'HSK 6' };

/** The levels that the Character screen names. */
export const levelTagStrings = defineStrings<Partial<Record<string, string>>>({
  zh: { pre: '学前', primary: '小学', ...HSK_TAGS },
  en: { pre: 'Preschool', primary: 'Primary', ...HSK_TAGS },
});
