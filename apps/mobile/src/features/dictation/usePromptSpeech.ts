import { useEffect } from 'react';
import { useSettings } from '../settings/useSettings';
import { useSpeech } from '../speech/useSpeech';

/**
 * Speaks `text` once for each `entryIndex` while sound is on. Returns the function that repeats it, or null
 * without a voice or a text.
 */
export function usePromptSpeech(text: string | null, entryIndex: number): (() => void) | null {
  const speak = useSpeech();
  const { soundEnabled } = useSettings();
  useEffect(() => {
    if (soundEnabled && text !== null) speak?.(text);
  }, [soundEnabled, speak, text, entryIndex]);
  return speak && text !== null ? () => speak(text) : null;
}
