import type { Meaning } from '@inkgrid/core';

import { findEnglishMeaning } from './englishMeanings';
import { findChineseMeaning } from './meaningTables';
import { findStandardForm } from './standardForms';

const RELATION_LABELS = { traditional: '繁体字', variant: '异体字' };

function buildChineseMeaning(code: string, reading: string): string | undefined {
  const standardForm = findStandardForm(code, reading);
  if (!standardForm) {
    return findChineseMeaning(code, reading);
  }
  const reference = `“${standardForm.code}”的${RELATION_LABELS[standardForm.relation]}。`;
  return reference + (findChineseMeaning(standardForm.code, reading) ?? '');
}

/** One line for each reading that has a meaning, or the plain meaning if every reading has the same. */
function joinMeanings(
  readings: readonly string[],
  separator: string,
  findMeaning: (reading: string) => string | undefined,
): string | undefined {
  const meanings = readings.map(findMeaning);
  if (new Set(meanings).size <= 1) {
    return meanings[0];
  }
  return meanings
    .flatMap((meaning, index) => (meaning ? [readings[index] + separator + meaning] : []))
    .join('\n');
}

export function buildMeaning(code: string, readings: readonly string[]): Meaning {
  const zh = joinMeanings(readings, '：', (reading) => buildChineseMeaning(code, reading));
  const en = joinMeanings(readings, ': ', (reading) =>
    findEnglishMeaning(code, reading, readings.length === 1),
  );
  return { ...(zh && { zh }), ...(en && { en }) };
}
