import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores `action` just after mounting. "I don't know" and "Next" replace each other under the finger, so
 * the second tap of a double tap would otherwise give up a character unseen.
 */
export function useDoubleTapGuard(action: () => void): () => void {
  const isEnabled = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => (isEnabled.current = true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return () => {
    if (isEnabled.current) action();
  };
}
