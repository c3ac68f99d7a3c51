import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import type { SheetFields } from './sheetsSlice';

/** The sheet's title, or the default one of its kind when it has none. */
export function useSheetTitle({ title, kind }: SheetFields): string {
  const { defaultTitles } = useStrings(sheetStrings);
  return title.trim() || defaultTitles[kind];
}
