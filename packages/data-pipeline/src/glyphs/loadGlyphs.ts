import type { Glyph } from '@inkgrid/core';

import { loadSourceGlyphs } from '../sourceGlyphs';
import { renderStrokes } from './renderStrokes';
import { readTransformTable } from './transformTable';

/** Every font glyph and every composed glyph, in integer coordinates of the 1024 box with y down. */
export function loadGlyphs(): Map<string, Glyph> {
  const sourceGlyphs = loadSourceGlyphs();
  const glyphs = new Map<string, Glyph>();
  for (const [character, placedStrokes] of readTransformTable(sourceGlyphs)) {
    glyphs.set(character, { origin: 'composed', strokes: renderStrokes(placedStrokes) });
  }
  for (const [character, sourceStrokes] of sourceGlyphs) {
    const strokes = sourceStrokes.map(({ kind, outlinePath, median }) => ({ kind, outlinePath, median }));
    glyphs.set(character, { origin: 'font', strokes });
  }
  return glyphs;
}
