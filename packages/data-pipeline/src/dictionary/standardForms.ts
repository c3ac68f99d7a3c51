import simplifiedForms from '@pinyin-pro/data/traditional.json';

import { findCharacterEntries, type CedictEntry } from './cedict';
import { hasChineseMeaning } from './meaningTables';
import { findVariantTarget } from './senses';

interface StandardForm {
  code: string;
  relation: 'traditional' | 'variant';
}

const SIMPLIFIED_FORMS: Partial<Record<string, string>> = simplifiedForms;

function findEntryStandardForm(code: string, entry: CedictEntry): StandardForm | undefined {
  const variantTarget = findVariantTarget(entry);
  if (entry.simplified !== code) {
    const isTraditional = variantTarget === undefined || SIMPLIFIED_FORMS[code] === entry.simplified;
    return { code: entry.simplified, relation: isTraditional ? 'traditional' : 'variant' };
  }
  return variantTarget && variantTarget !== code ? { code: variantTarget, relation: 'variant' } : undefined;
}

/** The character that is written today in place of `code` with `reading`; undefined if `code` is standard. */
export function findStandardForm(code: string, reading: string): StandardForm | undefined {
  if (hasChineseMeaning(code)) {
    return undefined;
  }
  const entries = findCharacterEntries(code);
  if (entries.length === 0) {
    const simplified = SIMPLIFIED_FORMS[code];
    return simplified && simplified !== code ? { code: simplified, relation: 'traditional' } : undefined;
  }
  const readingEntries = entries.filter((entry) => entry.pinyin[0] === reading);
  const candidates = readingEntries.length > 0 ? readingEntries : entries;
  const commonEntries = candidates.filter((entry) => !entry.isProperName);
  const forms = (commonEntries.length > 0 ? commonEntries : candidates).map((entry) =>
    findEntryStandardForm(code, entry),
  );
  return forms.includes(undefined)
    ? undefined
    : (forms.find((form) => form?.relation === 'traditional') ?? forms[0]);
}
