import type { Part } from '../decomposition';
import { readTableRows } from '../tableFile';

/** The unified ideographs of the basic plane, and the four radical forms that system fonts also have. */
const DISPLAYABLE_PATTERN = /^[\u3400-\u4db5\u4e00-\u9fbb⺮⺌⺈⻊]$/u;

/** Keyed by an IDS component, or by a component and its sequence where only the sequence tells the form. */
export type ComponentForms = ReadonlyMap<string, string>;

export function readComponentForms(): ComponentForms {
  return new Map(
    readTableRows('analysis/componentForms.tsv').flatMap(([form, keys]) =>
      keys.split(' ').map((key) => [key, form] as const),
    ),
  );
}

/** The code point that stands for `part` as it is written: 礻 for a 示 of four strokes. */
export function getWrittenForm(forms: ComponentForms, { component, sequence }: Part): string {
  return forms.get(component + sequence) ?? forms.get(component) ?? component;
}

export function isDisplayable(form: string): boolean {
  return DISPLAYABLE_PATTERN.test(form);
}
