import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Separator } from '../components/Row';
import { LIST_CONTENT_STYLE, Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useAppSelector } from '../features/appState/hooks';
import { SavedSheetRow } from '../features/sheets/SavedSheetRow';
import { selectSheets } from '../features/sheets/sheetsSlice';
import { commonStrings } from '../locales/common';
import { sheetStrings } from '../locales/sheets';
import { useStrings } from '../locales/stringTable';

export function SavedSheetsScreen(): ReactNode {
  const strings = useStrings(sheetStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const sheets = useAppSelector(selectSheets);
  return (
    <Screen title={strings.savedSheets}>
      <FlatList
        data={sheets}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        ItemSeparatorComponent={Separator}
        renderItem={({ item: sheet }) => (
          <SavedSheetRow
            sheet={sheet}
            onOpen={() => navigation.navigate('SheetBuilder', { sheetId: sheet.id })}
          />
        )}
        ListEmptyComponent={
          <StateView
            icon={FolderOpen}
            title={strings.noSavedSheetsTitle}
            message={strings.noSavedSheetsMessage}
            action={{ label: common.makeSheet, onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
