import { useId, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { isDoubleTap, type Tap } from './doubleTap';

/** Shared by every control, since the two taps of a double tap can reach different ones. */
let lastPress: { controlId: string; tap: Tap } | null = null;

/**
 * Press handlers that ignore the second tap of a double tap when the first tap has put this control under the
 * finger. Repeated taps on one control, and presses without a touch (a screen reader's), always count.
 */
export function useDoubleTapGuard(
  onPress: PressableProps['onPress'],
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const controlId = useId();
  const pendingTap = useRef<Tap | null>(null);

  function recordTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    pendingTap.current = { pageX, pageY, timestamp };
  }

  function handlePress(event: GestureResponderEvent): void {
    const tap = pendingTap.current;
    pendingTap.current = null;
    if (!tap || acceptTap(controlId, tap)) onPress?.(event);
  }

  return { onPressIn: recordTap, onPress: handlePress };
}

function acceptTap(controlId: string, tap: Tap): boolean {
  if (lastPress && lastPress.controlId !== controlId && isDoubleTap(lastPress.tap, tap)) return false;
  lastPress = { controlId, tap };
  return true;
}
