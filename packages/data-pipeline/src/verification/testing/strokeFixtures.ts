import type { Stroke } from '@inkgrid/core';

import { readPackageGlyph } from '../../sourceGlyphs/packageGlyphs';

/** The package glyph of `character`, with the space-separated `names`. */
export function createStrokes(character: string, names: string): Stroke[] {
  const kinds = names.split(' ') as Stroke['kind'][];
  return readPackageGlyph(character).map((stroke, index) => ({ ...stroke, kind: kinds[index] }));
}
