import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResourceView } from '../components/Resource';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useWindowLayout } from '../components/useWindowLayout';
import { ExportActions } from '../features/sheets/ExportActions';
import type { SheetDraft } from '../features/sheets/sheetDraft';
import { SheetPages } from '../features/sheets/SheetPages';
import { useSheetLayout } from '../features/sheets/useSheetLayout';
import { SaveSheetButton } from '../features/sheets/SaveSheetButton';
import { sheetStrings } from '../locales/sheets';
import { useStrings } from '../locales/stringTable';
import { spacing } from '../theme/tokens';

export function SheetPreviewScreen({ route }: StaticScreenProps<{ draft: SheetDraft }>): ReactNode {
  const { draft } = route.params;
  const strings = useStrings(sheetStrings);
  const navigation = useNavigation();
  const { contentWidth } = useWindowLayout();
  const resource = useSheetLayout(draft);
  return (
    <Screen
      title={strings.preview}
      trailing={
        <View style={styles.saveButton}>
          <SaveSheetButton draft={draft} variant="link" />
        </View>
      }
      footer={
        resource.status === 'ready' &&
        resource.value.pages.length > 0 && <ExportActions layout={resource.value} />
      }
    >
      <ResourceView resource={resource}>
        {(layout) =>
          layout.pages.length > 0 ? (
            <SheetPages layout={layout} pageWidth={contentWidth} />
          ) : (
            <StateView
              icon={FileX}
              title={strings.noPagesTitle}
              message={strings.noPagesMessage}
              action={{ label: strings.editSheet, onPress: () => navigation.goBack() }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexShrink: 1, paddingRight: spacing.medium },
});
