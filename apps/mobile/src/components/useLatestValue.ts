import { useState } from 'react';
import type { Resource } from './Resource';

/** Keeps the previous value while the next one loads, so that the screen does not flash on each keystroke. */
export function useLatestValue<Value>(resource: Resource<Value>): Value | undefined {
  const [latestValue, setLatestValue] = useState<Value>();
  if (resource.status === 'ready' && resource.value !== latestValue) setLatestValue(resource.value);
  return latestValue;
}
