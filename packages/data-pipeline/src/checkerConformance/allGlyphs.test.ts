import {
  createWritingSession,
  reduceWritingSession,
  type Grid,
  type Point,
  type Stroke,
} from '@inkgrid/core';
import { expect, it } from 'vitest';

import { loadLibraryGlyphs } from '../verification/loadLibraryGlyphs';
import { library } from './testing/glyphChecks';
import { drawTaughtStroke } from './testing/taughtStroke';

const glyphs = await loadLibraryGlyphs(library);

/** Each character that `drawStroke` does not complete, with the stroke at which it stops. */
function findIncompleteCharacters(grid: Grid, drawStroke: (stroke: Stroke) => readonly Point[]) {
  return [...glyphs].flatMap(([code, { strokes }]) => {
    let session = createWritingSession(strokes, { grid, placement: 'standard', hintsEnabled: false });
    for (const [index, stroke] of strokes.entries()) {
      const points = drawStroke(stroke).map(([x, y]) => [x, y, 0] as const);
      session = reduceWritingSession(session, { type: 'submitStroke', points });
      if (session.strokeIndex === index)
        return [`${code} ${index + 1} ${JSON.stringify(session.lastVerdict)}`];
    }
    return [];
  });
}

it('covers more than 20,000 glyphs', () => {
  expect(glyphs.size).toBeGreaterThan(20_000);
});

it.each(['mi', 'tian'] as const)('completes every character from its own medians on %s', (grid) => {
  expect(findIncompleteCharacters(grid, (stroke) => stroke.median)).toEqual([]);
});

it('completes every character on tian when its strokes are drawn as they are taught', () => {
  expect(findIncompleteCharacters('tian', drawTaughtStroke)).toEqual([]);
});
