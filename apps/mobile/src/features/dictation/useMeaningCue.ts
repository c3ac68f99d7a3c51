import type { Prompt } from '@inkgrid/core';
import { useLanguage } from '../../locales/stringTable';
import { getMeaningText } from '../characters/getMeaningText';

/** The masked meaning, where the prompt needs it. A learner who reads English may not know the example word. */
export function useMeaningCue({ meaningCue, isAmbiguous }: Prompt): string | undefined {
  const language = useLanguage();
  return isAmbiguous || language === 'en' ? getMeaningText(meaningCue, language) : undefined;
}
