import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

const GESTURE_INTERVAL_MS = 10_000;
let gestureCount = 0;

/** A time long after every earlier gesture. The fake clock restarts with each test, so it cannot give one. */
export function createGestureTimestamp() {
  return ++gestureCount * GESTURE_INTERVAL_MS;
}

/** Sends a touch with its position and time, which `fireEvent.press` omits. */
export function tapElement(element, timestamp, pageX = 0) {
  fireEvent(element, 'pressIn', { nativeEvent: { pageX, pageY: 0, timestamp } });
  fireEvent.press(element);
}

/** Taps twice at one point: on `firstLabel`, then on the control `secondLabel` that has replaced it. */
export async function doubleTapControl(firstLabel, secondLabel) {
  const timestamp = createGestureTimestamp();
  for (const label of [firstLabel, secondLabel]) {
    tapElement(await screen.findByLabelText(label), timestamp);
    await advanceTime();
  }
}
