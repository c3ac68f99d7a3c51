import { useCallback, useEffect } from 'react';
import { useResource } from '../../components/Resource';
import { useServices } from '../../services/ServicesContext';

/** Returns the function that speaks Chinese text, or null on a device without a Chinese voice. */
export function useSpeech(): ((text: string) => void) | null {
  const { speechSynthesizer } = useServices();
  const hasVoice = useResource(useCallback(() => speechSynthesizer.hasChineseVoice(), [speechSynthesizer]));
  const speak = useCallback((text: string) => speechSynthesizer.speak(text), [speechSynthesizer]);
  useEffect(() => () => speechSynthesizer.stop(), [speechSynthesizer]);
  return hasVoice.status === 'ready' && hasVoice.value ? speak : null;
}
