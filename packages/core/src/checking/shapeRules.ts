import { BOX_SIZE, getCompassDirection, type Point } from '../geometry';
import type { Placement } from './checkInput';
import type { Comparison } from './comparison';
import { DOWN_RIGHT, getAngle, getChordHeading } from './headings';
import { MAX_BRUSHWORK_LENGTH, MIN_LEG_LENGTH, type Corner, type ModelStroke } from './modelStroke';
import { getOffset } from './positionRules';
import { LAST_SAMPLE, SAMPLE_COUNT, type Segment, type StrokeShape } from './strokeShape';
import { createRejection, type Rejection } from './verdict';

/** The specification's cosine of 0.7, as a shortfall from 1 so that a grid's tolerance can scale it. */
const MAX_COSINE_SHORTFALL = 0.3;
/** From memory, people write a slanted dot upright (竖点), which turns it by up to 60 degrees. */
const MAX_DOT_COSINE_SHORTFALLS: Record<Placement, number> = { standard: MAX_COSINE_SHORTFALL, lenient: 0.5 };
/** A slanted dot and a 捺 run within this angle of `DOWN_RIGHT`. */
const MAX_SLANT_ERROR = 30;
/** The slip of a landing finger and the flick of a lifting one are shorter than this. */
const MAX_SLIP_LENGTH = 0.07 * BOX_SIZE;
/** More degrees than one extra hook or turn adds. */
const MAX_EXCESS_TURNING = 170;
/** The ink's legs must run within these angles of the model's, into a corner and out of it. */
const MAX_INCOMING_ERROR = 70;
const MAX_OUTGOING_ERROR = 60;
/** Even a rounded corner turns by this angle between some two of its segments. */
const MIN_INK_TURN = 25;
const MIN_EXTRA_CORNER_ANGLE = 90;
const MAX_EXTRA_HOOK_FRACTION = 0.35;
const MAX_DOT_LENGTH = 0.2 * BOX_SIZE;
/** About half the stroke. From memory, people vary a stroke's size as well as its position. */
const MIN_LENGTH_RATIOS: Record<Placement, number> = { standard: 0.55, lenient: 0.45 };
/** A finger cannot stop more precisely than this. */
const MIN_SHORTFALL = 0.1 * BOX_SIZE;

function getTotalTurning(segments: readonly Segment[]): number {
  return segments
    .slice(1)
    .reduce((sum, { heading }, index) => sum + getAngle(segments[index].heading, heading), 0);
}

/** A finger slips in any direction as it lands and lifts, so a short first or last segment does not count. */
function isScribble({ ink, model }: Comparison): boolean {
  const lastIndex = ink.coarseSegments.length - 1;
  const body = ink.coarseSegments.filter(
    ({ length }, index) => length >= MAX_SLIP_LENGTH || (index > 0 && index < lastIndex),
  );
  return getTotalTurning(body) > getTotalTurning(model.coarseSegments) + MAX_EXCESS_TURNING;
}

/** Whether the ink runs in the corner's incoming direction and, somewhere later, in its outgoing one. */
function hasCorner({ segments }: StrokeShape, corner: Corner): boolean {
  return segments.some(
    (outgoing, index) =>
      getAngle(outgoing.heading, corner.outgoingHeading) <= MAX_OUTGOING_ERROR &&
      segments
        .slice(0, index)
        .some(
          (incoming) =>
            getAngle(incoming.heading, corner.incomingHeading) <= MAX_INCOMING_ERROR &&
            getAngle(incoming.heading, outgoing.heading) >= MIN_INK_TURN,
        ),
  );
}

function findMissingCorner({ ink, model }: Comparison): Rejection | null {
  const corner = model.corners.find((candidate) => !hasCorner(ink, candidate));
  if (!corner) return null;
  return corner.isHook
    ? createRejection('end', { type: 'missingHook' })
    : createRejection('path', { type: 'missingTurn' });
}

function slantsDownRight(model: ModelStroke): boolean {
  return getAngle(getChordHeading(model.vertices), DOWN_RIGHT) <= MAX_SLANT_ERROR;
}

/**
 * A plain stroke must not end in a sharp turn that is longer than the flick of a lifting finger.
 * A dot may curl, and the foot of a 捺 may turn up.
 */
function findExtraCorner({ ink, model }: Comparison): Rejection | null {
  const mayCurl = model.length < MAX_DOT_LENGTH || slantsDownRight(model);
  if (!model.isPlain || mayCurl || ink.coarseSegments.length < 2) return null;
  const tail = ink.coarseSegments[ink.coarseSegments.length - 1];
  const isCorner =
    tail.length >= MIN_LEG_LENGTH &&
    ink.length - tail.length >= MAX_BRUSHWORK_LENGTH &&
    getAngle(getChordHeading(model.vertices), tail.heading) >= MIN_EXTRA_CORNER_ANGLE;
  if (!isCorner) return null;
  return tail.length < MAX_EXTRA_HOOK_FRACTION * ink.length
    ? createRejection('end', { type: 'extraHook' })
    : createRejection('path', { type: 'extraTurn' });
}

function rejectDirection({ samples, corners }: ModelStroke): Rejection {
  const [x, y] = getOffset(samples[0], corners.at(0)?.point ?? samples[LAST_SAMPLE]);
  return createRejection('path', { type: 'wrongDirection', expectedDirection: getCompassDirection(x, y) });
}

/** The first fault of direction or shape, wherever the ink lies. The most telling faults come first. */
export function findShapeFault(
  comparison: Comparison,
  tolerance: number,
  placement: Placement,
): Rejection | null {
  const { model, directionCosine } = comparison;
  if (isScribble(comparison)) return createRejection('path', { type: 'scribble' });
  if (directionCosine < 0) return rejectDirection(model);
  const cornerFault = findMissingCorner(comparison) ?? findExtraCorner(comparison);
  const isSlantedDot = model.length < MAX_DOT_LENGTH && slantsDownRight(model);
  const maxShortfall = isSlantedDot ? MAX_DOT_COSINE_SHORTFALLS[placement] : MAX_COSINE_SHORTFALL;
  if (cornerFault || 1 - directionCosine <= maxShortfall * tolerance) return cornerFault;
  return model.corners.length === 0 ? rejectDirection(model) : createRejection('path', { type: 'offPath' });
}

/** Ink is too short when it is about half the model's length and stops well before the end of `target`. */
export function findShortfall(
  { ink, model }: Comparison,
  target: readonly Point[],
  placement: Placement,
): Rejection | null {
  if (ink.length >= MIN_LENGTH_RATIOS[placement] * model.length) return null;
  const [x, y] = getOffset(target[SAMPLE_COUNT / 2], target[LAST_SAMPLE]);
  const [restX, restY] = getOffset(ink.samples[LAST_SAMPLE], target[LAST_SAMPLE]);
  const shortfall = (restX * x + restY * y) / Math.hypot(x, y);
  return shortfall >= MIN_SHORTFALL ? createRejection('end', { type: 'tooShort' }) : null;
}
