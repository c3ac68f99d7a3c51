import type { Stroke, StrokeKind } from '@inkgrid/core';

import { readPackageGlyph } from './packageGlyphs';
import { readTableRows } from './tableFile';

/** `packageIndex` is the stroke's zero-based index in hanzi-writer-data, which no reordering changes. */
export type SourceStroke = Stroke & { packageIndex: number };

export function loadSourceGlyphs(): Map<string, SourceStroke[]> {
  const orders = new Map(readTableRows('strokeOrders.tsv').map(([c, o]) => [c, o.split(' ')]));
  return new Map(
    readTableRows('strokeNames.tsv').map(([character, names]) => {
      const strokes = readPackageGlyph(character);
      const ordered = orders.get(character)?.map((number) => strokes[Number(number) - 1]) ?? strokes;
      const kinds = names.split(' ') as StrokeKind[];
      return [character, ordered.map((stroke, index) => ({ ...stroke, kind: kinds[index] }))];
    }),
  );
}
