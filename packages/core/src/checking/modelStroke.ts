import { BOX_SIZE, getDistance, getDistanceToPolyline, type Point } from '../geometry';
import type { StrokeKind } from '../strokeKinds';
import type { CheckInput } from './checkInput';
import { DOWN, getAngle, getChordHeading, LEFT } from './headings';
import { analyzeStroke, type Segment, type StrokeShape } from './strokeShape';

/** The brush entry (顿笔) and the bevel of a corner are shorter than this. */
export const MAX_BRUSHWORK_LENGTH = 0.09 * BOX_SIZE;
/** The font's hooks are longer than this; a shorter last segment is the brush's exit. */
export const MIN_LEG_LENGTH = 0.06 * BOX_SIZE;
/** The curve of a 撇 or 捺 turns by less than this from one leg to the next. */
const MIN_CORNER_ANGLE = 60;
/** Horizontals tilt by less than this angle. Only a hook or a 提 climbs more steeply. */
const MAX_HORIZONTAL_TILT = 20;
/** A 提 and the last leg of 撇折 climb by less than this angle, and are never flourishes. */
const MAX_RISE_ANGLE = 60;
/** A leftward hook that includes its bevelled corner dips by up to this angle. */
const MAX_BACK_TILT = 35;
const MAX_HOOK_FRACTION = 0.45;
/** The strokes of a box such as 口 meet within this distance. */
const MAX_BOX_GAP = 0.07 * BOX_SIZE;

/** A change of direction that the ink must show. */
export interface Corner {
  point: Point;
  incomingHeading: number;
  outgoingHeading: number;
  isHook: boolean;
}

export interface ModelStroke extends StrokeShape {
  corners: readonly Corner[];
  /** True when neither the median nor the stroke's name has a turn or a hook. */
  isPlain: boolean;
}

export function isBrushEntry({ heading, length }: Segment, index: number): boolean {
  return index === 0 && heading > MAX_HORIZONTAL_TILT && length < MAX_BRUSHWORK_LENGTH;
}

/** The straight parts of the stroke as it is taught: without the brush's entry, exit and bevelled corners. */
function findLegs({ coarseSegments }: StrokeShape): Segment[] {
  return coarseSegments.filter((segment, index) => {
    const isInterior = index > 0 && index < coarseSegments.length - 1;
    const minLength = isInterior ? MAX_BRUSHWORK_LENGTH : MIN_LEG_LENGTH;
    return !isBrushEntry(segment, index) && segment.length >= minLength;
  });
}

/** A hook is a short last leg that climbs, or runs back to the left from the foot of a descending leg. */
function isHook(previousLeg: Segment, { heading, length }: Segment, strokeLength: number): boolean {
  const runsBack =
    getAngle(previousLeg.heading, DOWN) < MIN_CORNER_ANGLE && getAngle(heading, LEFT) < MAX_BACK_TILT;
  return (heading < -MAX_HORIZONTAL_TILT || runsBack) && length <= MAX_HOOK_FRACTION * strokeLength;
}

/** The hook of 横钩 descends like the second leg of 横折, so only `kind` tells them apart. */
function findCorners(shape: StrokeShape, kind: StrokeKind | undefined): Corner[] {
  const legs = findLegs(shape);
  return legs
    .slice(1)
    .map((leg, index) => ({
      point: leg.start,
      incomingHeading: legs[index].heading,
      outgoingHeading: leg.heading,
      isHook: index === legs.length - 2 && (kind === '横钩' || isHook(legs[index], leg, shape.length)),
    }))
    .filter(({ incomingHeading, outgoingHeading, isHook: endsInHook }) => {
      // A hook that follows a curve, as in 竖弯钩, turns less sharply than a corner.
      const minAngle = endsInHook && outgoingHeading < 0 ? MIN_CORNER_ANGLE / 2 : MIN_CORNER_ANGLE;
      return getAngle(incomingHeading, outgoingHeading) >= minAngle;
    });
}

/** Whether the stroke is the top and right of a box that a later stroke closes at `hook`, as in 国 and 日. */
function isBoxSide({ medians }: CheckInput, strokeIndex: number, hook: Corner): boolean {
  const median = medians[strokeIndex];
  const leftSide = medians[strokeIndex - 1];
  if (strokeIndex === 0 || getDistanceToPolyline(median[0], leftSide) > MAX_BOX_GAP) return false;
  const hookLine = [hook.point, median[median.length - 1]];
  return medians
    .slice(strokeIndex + 1)
    .some(
      (bottom) =>
        getDistance(bottom[0], leftSide[leftSide.length - 1]) <= MAX_BRUSHWORK_LENGTH &&
        getDistanceToPolyline(bottom[bottom.length - 1], hookLine) <= MAX_BOX_GAP,
    );
}

/** The font ends some strokes in a hook that is not taught. The name tells; without it, the context does. */
function isFlourish(input: CheckInput, strokeIndex: number, corner: Corner): boolean {
  if (!corner.isHook || Math.abs(corner.outgoingHeading) < MAX_RISE_ANGLE) return false;
  const kind = input.strokeKinds?.[strokeIndex];
  return kind ? !kind.endsWith('钩') : isBoxSide(input, strokeIndex, corner);
}

/** Whether every segment but the brushwork keeps near the direction of the whole stroke. */
function isStraight({ segments, vertices }: StrokeShape): boolean {
  const chordHeading = getChordHeading(vertices);
  return segments.every((segment, index) => {
    const isBrushwork = isBrushEntry(segment, index) || segment.length < MIN_LEG_LENGTH / 2;
    return isBrushwork || getAngle(segment.heading, chordHeading) < MIN_CORNER_ANGLE / 2;
  });
}

/** The name of a stroke that turns or hooks is a compound of basic names. */
function isCompoundKind(kind: StrokeKind | undefined): boolean {
  return kind !== undefined && kind.length > 1;
}

export function analyzeModelStroke(input: CheckInput, strokeIndex: number): ModelStroke {
  const shape = analyzeStroke(input.medians[strokeIndex]);
  const kind = input.strokeKinds?.[strokeIndex];
  return {
    ...shape,
    corners: findCorners(shape, kind).filter((corner) => !isFlourish(input, strokeIndex, corner)),
    isPlain: !isCompoundKind(kind) && isStraight(shape),
  };
}
