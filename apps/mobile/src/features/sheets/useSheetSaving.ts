import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { isSameSheet, type SheetDraft } from './sheetDraft';
import { saveSheet, selectSheet } from './sheetsSlice';

/** `isSaved` is true while the stored sheet equals `draft`. */
export function useSheetSaving(draft: SheetDraft): { isSaved: boolean; save: () => void } {
  const dispatch = useAppDispatch();
  const savedSheet = useAppSelector((state) => selectSheet(state, draft.id));
  return { isSaved: isSameSheet(draft, savedSheet), save: () => dispatch(saveSheet(draft)) };
}
