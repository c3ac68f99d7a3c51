import { checkStroke, type Grid, type Stroke, STROKE_KINDS } from '@inkgrid/core';

import { isInsideBox, isMedianAlongClass, isMedianInsideOutline } from './strokeRules';

export type GlyphRule =
  | 'strokeCount'
  | 'strokeClass'
  | 'medianOutsideOutline'
  | 'medianDirection'
  | 'outsideBox'
  | 'notCompletable';

export interface GlyphFault {
  rule: GlyphRule;
  /** Null for a fault of the whole glyph. */
  strokeIndex: number | null;
}

type StrokeRule = readonly [GlyphRule, (stroke: Stroke, strokeIndex: number) => boolean];

const GRIDS: readonly Grid[] = ['mi', 'tian'];

function createCompletionTest(strokes: readonly Stroke[]): StrokeRule[1] {
  const medians = strokes.map((stroke) => stroke.median);
  const strokeKinds = strokes.map((stroke) => stroke.kind);
  return ({ median }, strokeIndex) =>
    GRIDS.every(
      (grid) =>
        checkStroke({
          medians,
          strokeKinds,
          strokeIndex,
          points: median,
          acceptedStrokes: medians.slice(0, strokeIndex),
          grid,
          placement: 'standard',
        }).status === 'accepted',
    );
}

/** Lists every rule that `strokes` break. `standardSequence` has one class digit a stroke. */
export function findGlyphFaults(strokes: readonly Stroke[], standardSequence: string): GlyphFault[] {
  if (strokes.length !== standardSequence.length) return [{ rule: 'strokeCount', strokeIndex: null }];

  const strokeRules: StrokeRule[] = [
    ['strokeClass', ({ kind }, index) => STROKE_KINDS[kind].strokeClass === Number(standardSequence[index])],
    ['medianOutsideOutline', isMedianInsideOutline],
    ['medianDirection', isMedianAlongClass],
    ['outsideBox', isInsideBox],
    ['notCompletable', createCompletionTest(strokes)],
  ];
  return strokes.flatMap((stroke, strokeIndex) =>
    strokeRules.filter(([, passes]) => !passes(stroke, strokeIndex)).map(([rule]) => ({ rule, strokeIndex })),
  );
}
