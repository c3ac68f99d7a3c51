import type { SheetLayout } from '@inkgrid/core';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { useSheetExport } from './useSheetExport';

/** Print and Share PDF, under the progress or the outcome of the last export. */
export function ExportActions({ layout }: { layout: SheetLayout }): ReactNode {
  const strings = useStrings(sheetStrings);
  const [state, exportSheet] = useSheetExport();
  const isCreating = state.status === 'creating';
  return (
    <>
      {isCreating && (
        <>
          <Text preset="caption" color="secondaryText" align="center" aria-hidden>
            {strings.creatingPdf}
          </Text>
          <ProgressBar label={strings.creatingPdf} fraction={state.fraction} />
        </>
      )}
      {state.status === 'printRefused' && <Notice tone="info" message={strings.printRefused} />}
      {state.status === 'failed' && <Notice tone="error" message={strings.exportFailures[state.reason]} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share}
          label={strings.sharePdf}
          isDisabled={isCreating}
          onPress={() => exportSheet(layout, 'shareSheet')}
        />
        <Button
          icon={Printer}
          label={strings.print}
          isDisabled={isCreating}
          onPress={() => exportSheet(layout, 'printer')}
        />
      </ButtonRow>
    </>
  );
}
