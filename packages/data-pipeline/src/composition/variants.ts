import type { IdsTable } from '../decomposition';
import { readTableRows } from '../tableFile';

/** Maps a component of the IDS table to the other forms that it stands for, such as 爲 to 為. */
export type ComponentVariants = ReadonlyMap<string, readonly string[]>;

export function readComponentVariants(): ComponentVariants {
  return new Map(readTableRows('componentVariants.tsv').map(([component, forms]) => [component, [...forms]]));
}

/** Adds an alternative IDS for each variant of each component, so that the standard sequence picks the form. */
export function addVariantIds(idsTable: IdsTable, variants: ComponentVariants): IdsTable {
  const listAlternatives = (character: string, ids: string): string[] =>
    [...new Set(ids)].flatMap((component) =>
      (variants.get(component) ?? [])
        .filter((form) => form !== character)
        .map((form) => ids.replaceAll(component, form)),
    );
  return new Map(
    [...idsTable].map(([character, idsList]) => [
      character,
      [...idsList, ...idsList.flatMap((ids) => listAlternatives(character, ids))],
    ]),
  );
}
