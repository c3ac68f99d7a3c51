import Check from 'lucide-react-native/icons/check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Save from 'lucide-react-native/icons/save';
import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/Row';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { isSameSheet, type SheetDraft } from './sheetDraft';
import { saveSheet, selectSheet, selectSheets } from './sheetsSlice';
import { useSheetTitle } from './useSheetTitle';

/** Whether a stored sheet equals `draft`. */
export function useIsSheetSaved(draft: SheetDraft): boolean {
  return useAppSelector(selectSheets).some((sheet) => isSameSheet(draft, sheet));
}

interface Props {
  draft: SheetDraft;
  variant: 'secondary' | 'link';
  /** Called first; returning false stops the save. */
  validate?: () => boolean;
}

/** Saves the draft, and asks before other characters replace those of the sheet that it was saved as. */
export function SaveSheetButton({ draft, variant, validate }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  const dispatch = useAppDispatch();
  const storedSheet = useAppSelector((state) => selectSheet(state, draft.id));
  const storedTitle = useSheetTitle(storedSheet ?? draft);
  const isSaved = useIsSheetSaved(draft);
  const [isAsking, setIsAsking] = useState(false);

  function saveAs(id: string | undefined): void {
    dispatch(saveSheet({ ...draft, id }));
    setIsAsking(false);
  }

  function handlePress(): void {
    if (validate && !validate()) return;
    if (storedSheet && storedSheet.text !== draft.text) setIsAsking(true);
    else saveAs(draft.id);
  }

  const icon = isSaved ? Check : Save;
  return (
    <>
      <Button
        variant={variant}
        icon={variant === 'link' ? undefined : icon}
        label={isSaved ? strings.saved : strings.saveSheet}
        isDisabled={isSaved}
        onPress={handlePress}
      />
      {isAsking && (
        <BottomSheet title={strings.saveSheet} onClose={() => setIsAsking(false)}>
          <RowGroup>
            <Row icon={CopyPlus} title={strings.saveAsNew} onPress={() => saveAs(undefined)} />
            <Row icon={Save} title={strings.replaceSheet(storedTitle)} onPress={() => saveAs(draft.id)} />
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
