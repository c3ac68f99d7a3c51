import type { Slot } from '@inkgrid/core';
import type { dictationStrings } from '../../locales/dictation';

/** What a screen reader says for a masked word. It names only the given characters. */
export function describeSlots(slots: readonly Slot[], { slotLabels }: typeof dictationStrings.zh): string {
  return slots
    .map(({ code, syllable, state }) => `${syllable} ${state === 'given' ? code : slotLabels[state]}`)
    .join(', ');
}
