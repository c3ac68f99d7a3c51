import { BOX_SIZE, getDirection, type Direction, type Point } from '../geometry';
import type { StrokeResult } from '../writing';
import {
  getLayoutAxis,
  measureSpans,
  sortSpanIndices,
  type Axis,
  type Layout,
  type Span,
} from './proportions';
import { fitWholeCharacter, type WholeCharacterFit } from './wholeCharacterFit';
import { getWrittenCharacter, type ModelStrokes, type WrittenCharacter } from './writtenCharacter';

const MAX_REMARK_COUNT = 2;

// Each limit lies just beyond what people do when they trace a printed character.
const MAX_SIZE_ERROR = 0.12;
const MAX_SINGLE_AXIS_ERROR = 0.2;
const MAX_OFFSET = 0.07 * BOX_SIZE;
/** The tangent of about 8 degrees. */
const MAX_SHEAR = 0.14;
const MAX_SHARE_ERROR = 0.09;
const MAX_EXTRA_GAP = 0.09 * BOX_SIZE;
const MAX_EXTRA_OVERLAP = 0.07 * BOX_SIZE;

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

/** `severity` is an error divided by its limit, so the remark applies above 1. */
interface Candidate {
  remark: StructureRemark;
  severity: number;
}

function pickMostSevere(candidates: readonly Candidate[]): Candidate {
  return candidates.reduce((worst, candidate) => (candidate.severity > worst.severity ? candidate : worst));
}

function assessSize({ scaleX, scaleY }: WholeCharacterFit): Candidate {
  const bothAxes = pickMostSevere([
    { remark: { type: 'tooSmall' }, severity: (1 - Math.max(scaleX, scaleY)) / MAX_SIZE_ERROR },
    { remark: { type: 'tooLarge' }, severity: (Math.min(scaleX, scaleY) - 1) / MAX_SIZE_ERROR },
  ]);
  if (bothAxes.severity > 1) return bothAxes;
  return pickMostSevere([
    {
      remark: { type: scaleX > 1 ? 'tooWide' : 'tooNarrow' },
      severity: Math.abs(scaleX - 1) / MAX_SINGLE_AXIS_ERROR,
    },
    {
      remark: { type: scaleY > 1 ? 'tooTall' : 'tooFlat' },
      severity: Math.abs(scaleY - 1) / MAX_SINGLE_AXIS_ERROR,
    },
  ]);
}

function assessPosition({ offset }: WholeCharacterFit): Candidate {
  return {
    remark: { type: 'offCenter', direction: getDirection(...offset) },
    severity: Math.hypot(...offset) / MAX_OFFSET,
  };
}

/** Verticals that lean right, and horizontals that drop to the right, both tip the character clockwise. */
function assessSlant({ shearX, shearY }: WholeCharacterFit): Candidate {
  const clockwiseShear = Math.abs(shearX) > Math.abs(shearY) ? -shearX : shearY;
  return {
    remark: { type: 'slanted', direction: clockwiseShear > 0 ? 'right' : 'left' },
    severity: Math.abs(clockwiseShear) / MAX_SHEAR,
  };
}

function assessShares(inkSpans: readonly Span[], modelSpans: readonly Span[], axis: Axis): Candidate {
  return pickMostSevere(
    inkSpans.map(({ share }, componentIndex) => ({
      remark: { type: axis === 'horizontal' ? 'componentTooWide' : 'componentTooTall', componentIndex },
      severity: (share - modelSpans[componentIndex].share) / MAX_SHARE_ERROR,
    })),
  );
}

function getGap(spans: readonly Span[], [first, second]: readonly [number, number]): number {
  return spans[second].center - spans[first].center - (spans[first].size + spans[second].size) / 2;
}

function assessSpacing(inkSpans: readonly Span[], modelSpans: readonly Span[]): Candidate {
  const order = sortSpanIndices(modelSpans);
  return pickMostSevere(
    order.slice(1).map((second, index): Candidate => {
      const componentIndices = [order[index], second] as const;
      const extraGap = getGap(inkSpans, componentIndices) - getGap(modelSpans, componentIndices);
      return extraGap > 0
        ? { remark: { type: 'componentsTooFar', componentIndices }, severity: extraGap / MAX_EXTRA_GAP }
        : {
            remark: { type: 'componentsTooClose', componentIndices },
            severity: -extraGap / MAX_EXTRA_OVERLAP,
          };
    }),
  );
}

function assessComponents(
  { inks, medians }: WrittenCharacter,
  { shearX, shearY }: WholeCharacterFit,
  layout: Layout,
): Candidate[] {
  const axis = getLayoutAxis(layout);
  if (!axis) return [];
  // A slant makes the components' boxes overlap, and has its own remark.
  const uprightInks = inks.map((ink) => ink.map(([x, y]): Point => [x - shearX * y, y - shearY * x]));
  const inkSpans = measureSpans(uprightInks, layout.components, axis);
  const modelSpans = measureSpans(medians, layout.components, axis);
  return [assessShares(inkSpans, modelSpans, axis), assessSpacing(inkSpans, modelSpans)];
}

/** At most two remarks, the most marked fault first; none for faithful or unfinished writing. */
export function findStructureRemarks(
  strokes: ModelStrokes,
  results: readonly StrokeResult[],
  layout: Layout,
): StructureRemark[] {
  const character = getWrittenCharacter(strokes, results);
  if (!character) return [];
  const fit = fitWholeCharacter(character);
  return [assessSize(fit), assessPosition(fit), assessSlant(fit), ...assessComponents(character, fit, layout)]
    .filter(({ severity }) => severity > 1)
    .sort((first, second) => second.severity - first.severity)
    .slice(0, MAX_REMARK_COUNT)
    .map(({ remark }) => remark);
}
