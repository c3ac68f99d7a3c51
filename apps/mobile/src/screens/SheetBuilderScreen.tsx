import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../components/Button';
import { DiscardGuard } from '../components/DiscardGuard';
import { IconButton } from '../components/IconButton';
import { createOptions } from '../components/option';
import { Screen, ScrollColumn } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useWindowLayout } from '../components/useWindowLayout';
import { useAppSelector } from '../features/appState/hooks';
import { useSettings } from '../features/settings/useSettings';
import { LivePreview } from '../features/sheets/LivePreview';
import { ReadingPicker } from '../features/sheets/ReadingPicker';
import { SaveSheetButton, useIsSheetSaved } from '../features/sheets/SaveSheetButton';
import {
  changeKind,
  createDraft,
  findTextFault,
  isTitleTooLong,
  type SheetDraft,
  type SheetSource,
} from '../features/sheets/sheetDraft';
import { SheetOptionsForm } from '../features/sheets/SheetOptionsForm';
import { selectSheet } from '../features/sheets/sheetsSlice';
import { SheetTextField } from '../features/sheets/SheetTextField';
import { SheetTitleField } from '../features/sheets/SheetTitleField';
import { sheetStrings } from '../locales/sheets';
import { useStrings } from '../locales/stringTable';
import { useServices } from '../services/ServicesContext';

type Props = StaticScreenProps<{ prefill?: SheetSource; sheetId?: string } | undefined>;

export function SheetBuilderScreen({ route: { params: { prefill, sheetId } = {} } }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  const navigation = useNavigation();
  const { isTablet, isLandscape } = useWindowLayout();
  const settings = useSettings();
  const { idGenerator } = useServices();
  const openedSheet = useAppSelector((state) => (sheetId ? selectSheet(state, sheetId) : undefined));
  const [initialDraft] = useState(
    () => openedSheet ?? createDraft(idGenerator.createUuid(), settings, prefill),
  );
  const [draft, setDraft] = useState<SheetDraft>(initialDraft);
  /** Changing it remounts the form, which then shows the draft's text from the top. */
  const [formKey, setFormKey] = useState(0);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSaved = useIsSheetSaved(draft);

  const textFault = findTextFault(draft);
  const isEmpty = textFault?.type === 'empty';
  const isEdited = draft !== initialDraft && draft.text.trim() !== '';

  function validateDraft(): boolean {
    setHasSubmitted(true);
    Keyboard.dismiss();
    const isValid = !textFault && !isTitleTooLong(draft.title);
    // Remounting the form scrolls it back to the fields, where the error is.
    if (!isValid) setFormKey(formKey + 1);
    return isValid;
  }

  function rewriteDraft(rewrittenDraft: SheetDraft): void {
    setDraft(rewrittenDraft);
    setFormKey(formKey + 1);
  }

  return (
    <Screen
      title={strings.builderTitle}
      trailing={
        !sheetId && (
          <IconButton
            label={strings.savedSheets}
            icon={FolderOpen}
            onPress={() => navigation.navigate('SavedSheets')}
          />
        )
      }
      footer={
        <ButtonRow>
          <SaveSheetButton draft={draft} variant="secondary" validate={validateDraft} />
          <Button
            icon={Eye}
            label={strings.preview}
            onPress={() => validateDraft() && navigation.navigate('SheetPreview', { draft })}
          />
        </ButtonRow>
      }
    >
      <View style={styles.columns}>
        <View style={styles.form}>
          <ScrollColumn key={formKey}>
            <SegmentedControl
              label={strings.kind}
              options={createOptions(strings.kinds)}
              value={draft.kind}
              onChange={(kind) => rewriteDraft(changeKind(draft, kind, prefill))}
            />
            <SheetTitleField
              title={draft.title}
              kind={draft.kind}
              onChange={(title) => setDraft({ ...draft, title })}
            />
            <SheetTextField
              draft={draft}
              fault={isEmpty && !hasSubmitted ? null : textFault}
              onType={setDraft}
              onRewrite={rewriteDraft}
            />
            {!textFault && <ReadingPicker draft={draft} onChange={setDraft} />}
            <SheetOptionsForm options={draft} onChange={(changes) => setDraft({ ...draft, ...changes })} />
          </ScrollColumn>
        </View>
        {isTablet && isLandscape && <LivePreview draft={textFault ? null : draft} />}
      </View>
      <DiscardGuard hasUnsavedWork={isEdited && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  form: { flex: 1 },
});
