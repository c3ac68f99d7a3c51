import type { Radical } from '@inkgrid/core';
import { readTableRows, splitCell } from '../tableFile';

const TABLE = 'analysis/radicals.tsv';

/**
 * The 201 radicals in picker order. A major attached form whose stroke count differs from its main form's
 * follows the radicals of its own stroke count, as a second entry of the same radical.
 */
export function loadRadicals(): Radical[] {
  const mainEntries: Radical[] = [];
  const attachedEntries: Radical[] = [];
  for (const [radical, strokeCount, formsCell] of readTableRows(TABLE)) {
    const countedForms = splitCell(formsCell).map((item) => item.split(':'));
    const forms = countedForms.map(([form]) => form);
    mainEntries.push({ radical, forms, strokeCount: Number(strokeCount) });
    for (const [attachedForm, count] of countedForms) {
      if (count) attachedEntries.push({ radical, forms, strokeCount: Number(count), attachedForm });
    }
  }
  return [...mainEntries, ...attachedEntries].sort((first, second) => first.strokeCount - second.strokeCount);
}

/** Maps every form of a radical to its main form. 阝 maps to 邑; on the left it is 阜. */
export function readMainForms(): Map<string, string> {
  return new Map(
    readTableRows(TABLE)
      .toReversed()
      .flatMap(([radical, , pickerForms, otherForms]) =>
        [radical, ...splitCell(pickerForms), ...splitCell(otherForms)].map(
          (item) => [item.split(':')[0], radical] as const,
        ),
      ),
  );
}
