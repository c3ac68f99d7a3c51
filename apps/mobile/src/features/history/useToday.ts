import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { getToday } from './today';

const POLL_INTERVAL_MS = 60_000;

/** Calls `listener` whenever the local time may have changed, and returns the unsubscribe function. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The current local day. It follows midnight, and a change of clock or time zone. */
export function useToday(): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToClock,
    useCallback(() => getToday(clock), [clock]),
  );
}
