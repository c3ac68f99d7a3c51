import { BOX_SIZE, PAGE_HEIGHT, PAGE_WIDTH, type SheetLayout, type SheetPage } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ZoomableView } from '../../components/ZoomableView';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { colors, shadows, spacing } from '../../theme/tokens';
import { PageDrawing } from './PageDrawing';
import { summarizeParts } from './summarizeParts';

/** In viewport heights. A page holds some 300 paths and, on Android, a bitmap of its own size. */
const RENDER_WINDOW_SIZE = 3;

function PagePreview({ page, label, width }: { page: SheetPage; label: string; width: number }): ReactNode {
  const height = Math.round((width * PAGE_HEIGHT) / PAGE_WIDTH);
  const [scaleX, scaleY] = [PAGE_WIDTH / BOX_SIZE, PAGE_HEIGHT / BOX_SIZE];
  return (
    <View style={styles.page}>
      <ZoomableView label={label} width={width} height={height}>
        {({ left, top, side }) => (
          <Svg
            testID="sheet-page"
            width={width}
            height={height}
            viewBox={[left * scaleX, top * scaleY, side * scaleX, side * scaleY].join(' ')}
          >
            <PageDrawing page={page} />
          </Svg>
        )}
      </ZoomableView>
    </View>
  );
}

interface Props {
  layout: SheetLayout;
  pageWidth: number;
}

/** The pages of a sheet. Only those near the screen are drawn. */
export function SheetPages({ layout: { pages, omittedTitleParts }, pageWidth }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  return (
    <FlatList
      data={pages}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={RENDER_WINDOW_SIZE}
      style={styles.list}
      ListHeaderComponent={
        <Column style={styles.header}>
          {omittedTitleParts.length > 0 && (
            <Notice tone="info" message={strings.omittedTitleParts(summarizeParts(omittedTitleParts))} />
          )}
          <Text preset="caption" color="secondaryText" align="center">
            {strings.pageCount(pages.length)}
          </Text>
        </Column>
      }
      renderItem={({ item: page, index }) => (
        <PagePreview
          page={page}
          label={strings.pageLabel(index + 1, pages.length, page.blocks.map(({ text }) => text).join(' '))}
          width={pageWidth}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.track },
  header: { paddingVertical: spacing.gap },
  page: {
    alignSelf: 'center',
    marginBottom: spacing.inset,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
