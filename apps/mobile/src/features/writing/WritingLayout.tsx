import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinStyles } from '../../components/joinStyles';
import { MirroringContext } from '../../components/mirroring';
import { Column } from '../../components/Screen';
import { useMeasuredSize } from '../../components/useMeasuredSize';
import { useWindowLayout } from '../../components/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { useSettings } from '../settings/useSettings';

/** Room for a title and a two-line sentence, so that no verdict moves the grid. */
const FEEDBACK_HEIGHT = 82;
export const PANEL_WIDTH = 340;

interface Props {
  prompt: ReactNode;
  renderCanvas: (size: number) => ReactNode;
  feedback: ReactNode;
  controls: ReactNode;
}

/**
 * Gives the grid all the room that the rest leaves, and never scrolls, since a drag is a stroke. A
 * left-handed layout moves the panel and the controls to the other side.
 */
export function WritingLayout({ prompt, renderCanvas, feedback, controls }: Props): ReactNode {
  const { leftHanded } = useSettings();
  const { isLandscape, isShort, textScale, contentWidth } = useWindowLayout();
  const [area, measureArea] = useMeasuredSize();

  const canvas = (
    <View
      testID="canvas-area"
      onLayout={measureArea}
      style={[styles.canvasArea, !isLandscape && { maxHeight: contentWidth, flexGrow: 100 }]}
    >
      <View style={styles.canvas}>{area && renderCanvas(Math.floor(Math.min(area.width, area.height)))}</View>
    </View>
  );
  const feedbackSlot = (
    <View style={[styles.feedback, { height: FEEDBACK_HEIGHT * textScale }]}>{feedback}</View>
  );

  return (
    <MirroringContext value={leftHanded}>
      {isLandscape ? (
        <Column isWide style={joinStyles(styles, 'page', 'columns', { mirrored: leftHanded })}>
          <View style={styles.panel}>
            {prompt}
            {feedbackSlot}
            {controls}
          </View>
          {canvas}
        </Column>
      ) : (
        <Column style={joinStyles(styles, 'page', { short: isShort })}>
          {prompt}
          {canvas}
          {feedbackSlot}
          <View style={styles.controls}>{controls}</View>
        </Column>
      )}
    </MirroringContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingBottom: spacing.medium },
  short: { gap: spacing.tight, paddingBottom: spacing.tight },
  columns: { flexDirection: 'row', gap: 2 * spacing.inset, paddingHorizontal: spacing.large },
  mirrored: { flexDirection: 'row-reverse' },
  panel: { width: PANEL_WIDTH, justifyContent: 'center', gap: spacing.inset },
  canvasArea: { flexGrow: 1, flexBasis: 0 },
  canvas: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  feedback: { justifyContent: 'center' },
  controls: { flexGrow: 1, justifyContent: 'flex-end' },
});
