import { BOX_SIZE, type Point, type TimedPoint } from '@inkgrid/core';
import { createCornerPath } from '../../components/glyph/paths';

/** A pointer that stays within this distance of where it landed is resting, not writing. */
const RESTING_RADIUS = 0.03 * BOX_SIZE;
/** Closer samples are touch noise. */
const MIN_POINT_SPACING = 3;

/** The ink of one finger, stylus or palm. Every function here runs on the UI thread and mutates in place. */
export interface PointerTrack {
  pointerId: number;
  startTime: number;
  points: TimedPoint[];
  /** The smoothed path up to the last corner, so that a move appends to it instead of rebuilding it. */
  settledPath: string;
  /** True when the pointer may be a palm or a stray finger. Its stroke can pass, but never costs a miss. */
  isUncertain: boolean;
}

export function createTrack(
  pointerId: number,
  [x, y]: Point,
  time: number,
  isUncertain: boolean,
): PointerTrack {
  'worklet';
  return { pointerId, startTime: time, points: [[x, y, 0]], settledPath: `M${x} ${y}`, isUncertain };
}

/** Adds a sample to one of `tracks`. A pointer that moves makes the others uncertain. */
export function extendTrack(tracks: PointerTrack[], track: PointerTrack, [x, y]: Point, time: number): void {
  'worklet';
  const { points } = track;
  const last = points[points.length - 1];
  if (Math.hypot(x - last[0], y - last[1]) < MIN_POINT_SPACING) return;
  if (points.length > 1) track.settledPath += createCornerPath(points[points.length - 2], last, [x, y]);
  points.push([x, y, time - track.startTime]);

  if (Math.hypot(x - points[0][0], y - points[0][1]) < RESTING_RADIUS) return;
  for (const other of tracks) {
    if (other !== track) other.isUncertain = true;
  }
}

export function getTrackPath({ settledPath, points }: PointerTrack): string {
  'worklet';
  const last = points[points.length - 1];
  return `${settledPath}L${last[0]} ${last[1]}`;
}
