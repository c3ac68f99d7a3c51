import { BOX_SIZE, getCentroid, getDirection, type Direction } from '../geometry';
import type { StrokeResult } from '../writing';
import { getLayoutAxis, measureSpans, type Layout } from './proportions';
import { getWrittenCharacter, type ModelStrokes } from './writtenCharacter';

const MAX_REMARK_COUNT = 2;

/** A `componentIndex` is an index of `Character.components`. */
export type StructureRemark =
  | { type: 'tooSmall' | 'tooLarge' | 'tooWide' | 'tooNarrow' | 'tooTall' | 'tooFlat' }
  /** The whole character lies too far in `direction`. */
  | { type: 'offCenter'; direction: Direction }
  /** The top of the character leans towards `direction`. */
  | { type: 'slanted'; direction: 'left' | 'right' }
  /** The component takes too large a share of the character's width or height. */
  | { type: 'componentTooWide' | 'componentTooTall'; componentIndex: number }
  /** `componentIndices` are neighbours, from left to right or top to bottom. */
  | { type: 'componentsTooFar' | 'componentsTooClose'; componentIndices: readonly [number, number] };

/** At most two remarks, the most marked fault first; none for faithful or unfinished writing. */
export function findStructureRemarks(
  strokes: ModelStrokes,
  results: readonly StrokeResult[],
  layout: Layout,
): StructureRemark[] {
  const character = getWrittenCharacter(strokes, results);
  if (!character) return [];
  const remarks: StructureRemark[] = [];
  const [inkX, inkY] = getCentroid(character.inks);
  const [modelX, modelY] = getCentroid(character.medians);
  if (Math.hypot(inkX - modelX, inkY - modelY) > 0.07 * BOX_SIZE) {
    remarks.push({ type: 'offCenter', direction: getDirection(inkX - modelX, inkY - modelY) });
  }
  const axis = getLayoutAxis(layout);
  if (axis) {
    const modelSpans = measureSpans(character.medians, layout.components, axis);
    const componentIndex = measureSpans(character.inks, layout.components, axis).findIndex(
      (span, index) => span.share > modelSpans[index].share + 0.1,
    );
    const type = axis === 'horizontal' ? 'componentTooWide' : 'componentTooTall';
    if (componentIndex >= 0) remarks.push({ type, componentIndex });
  }
  return remarks.slice(0, MAX_REMARK_COUNT);
}
