import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadErrorView, LoadingView, StateView } from '../../components/StateView';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { colors, spacing } from '../../theme/tokens';
import { SheetPages } from './SheetPages';
import type { SheetFields } from './sheetsSlice';
import { useLatestValue } from '../../components/useLatestValue';
import { useSheetLayout } from './useSheetLayout';

const PAGE_PREVIEW_WIDTH = 420;

function DraftPages({ draft }: { draft: SheetFields }): ReactNode {
  const resource = useSheetLayout(draft);
  // Drawing the pages is deferred, so that it does not delay the next keystroke.
  const layout = useDeferredValue(useLatestValue(resource));
  if (resource.status === 'error') return <LoadErrorView onRetry={resource.retry} />;
  return layout ? <SheetPages layout={layout} pageWidth={PAGE_PREVIEW_WIDTH} /> : <LoadingView />;
}

/** The pages beside the builder's form, on a wide screen. `draft` is null while its text is invalid. */
export function LivePreview({ draft }: { draft: SheetFields | null }): ReactNode {
  const strings = useStrings(sheetStrings);
  return (
    <View style={styles.pane}>
      {draft ? <DraftPages draft={draft} /> : <StateView icon={FileText} title={strings.livePreviewEmpty} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: PAGE_PREVIEW_WIDTH + 4 * spacing.large, backgroundColor: colors.track },
});
