import type { Stroke, StrokeKind } from '@inkgrid/core';

import { loadCorrectedGlyphs } from './correctedGlyphs';
import { readTableRows } from '../tableFile';

/** `packageIndex` is the stroke's zero-based index in hanzi-writer-data, which no reordering changes. */
export type SourceStroke = Stroke & { packageIndex: number };

export const STROKE_NAMES_TABLE = 'strokeNames.tsv';

/** The glyphs of hanzi-writer-data that conform to the national standard, in its order and with names. */
export function loadSourceGlyphs(): Map<string, SourceStroke[]> {
  const glyphs = loadCorrectedGlyphs();
  return new Map(
    readTableRows(STROKE_NAMES_TABLE).map(([character, names]) => {
      const kinds = names.split(' ') as StrokeKind[];
      const strokes = glyphs.get(character);
      if (strokes?.length !== kinds.length) {
        throw new Error(`${STROKE_NAMES_TABLE} is stale for character ${character}; run name:strokes`);
      }
      return [character, strokes.map((stroke, index) => ({ ...stroke, kind: kinds[index] }))];
    }),
  );
}
