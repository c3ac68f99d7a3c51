import { createContext, useContext } from 'react';

/** True inside a left-handed layout. It reverses rows of controls, never a glyph. */
export const MirroringContext = createContext(false);

export function useIsMirrored(): boolean {
  return useContext(MirroringContext);
}
