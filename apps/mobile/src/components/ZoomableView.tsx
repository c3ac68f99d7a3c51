import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { characterStrings } from '../locales/character';
import { useStrings } from '../locales/stringTable';
import { colors, radii, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { FULL_VIEWPORT, type Viewport } from './glyph/GlyphBox';
import { getZoom, MAX_ZOOM, panViewport, zoomViewport } from './glyph/viewport';

/** Under the distance at which a scroll view takes the touch. */
const PAN_ACTIVATION_DISTANCE = 4;

interface Props {
  label: string;
  width: number;
  height: number;
  /** Draws the visible part. The viewport's box spans the whole width and height, also when they differ. */
  children: (viewport: Viewport) => ReactNode;
}

/** Zooms by the SVG's viewBox: scaling the view would magnify a bitmap on Android. */
export function ZoomableView({ label, width, height, children }: Props): ReactNode {
  const strings = useStrings(characterStrings);
  const [viewport, setViewport] = useState(FULL_VIEWPORT);
  const zoom = getZoom(viewport);
  const isZoomed = zoom > 1;

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          .withTestId('glyph-pinch')
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            setViewport((current) => zoomViewport(current, scaleChange, [focalX / width, focalY / height])),
          ),
        Gesture.Pan()
          .withTestId('glyph-pan')
          .runOnJS(true)
          .enabled(isZoomed)
          .averageTouches(true)
          .minDistance(PAN_ACTIVATION_DISTANCE)
          .onChange(({ changeX, changeY }) =>
            setViewport((current) => panViewport(current, [changeX / width, changeY / height])),
          ),
      ),
    [width, height, isZoomed],
  );

  function stepZoom(): void {
    setViewport(zoom < MAX_ZOOM ? zoomViewport(viewport, 2, [0.5, 0.5]) : FULL_VIEWPORT);
  }

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false}>
          {children(viewport)}
        </View>
      </GestureDetector>
      <Touchable
        label={zoom < MAX_ZOOM ? strings.zoomIn : strings.resetZoom}
        onPress={stepZoom}
        style={styles.button}
      >
        <View style={styles.badge}>
          {isZoomed ? (
            <Text preset="small" color="secondaryText">{`${Number(zoom.toFixed(1))}×`}</Text>
          ) : (
            <Icon shape={ZoomIn} color="secondaryText" size={16} />
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 6,
  },
  badge: { padding: spacing.tight, backgroundColor: colors.paper, borderRadius: radii.frame },
});
