/** From one touch-down to the next. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** Half a touch target, so that quick taps on neighbouring controls are no double tap. */
const MAX_DOUBLE_TAP_DISTANCE = 24;

export interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < MAX_DOUBLE_TAP_DISTANCE
  );
}
