import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, sizes, spacing } from '../theme/tokens';

const SHORT_WINDOW_HEIGHT = 700;
const TABLET_TILE_SCALE = 1.8;
const NARROW_WINDOW_WIDTH = 350;

export interface WindowLayout {
  isTablet: boolean;
  isLandscape: boolean;
  isShort: boolean;
  /** A small phone, or any phone whose text is enlarged. */
  isNarrow: boolean;
  /** The factor by which text is enlarged, from 1. */
  textScale: number;
  /** Multiplies the size of a list's character tiles, which are larger on an upright tablet. */
  tileScale: number;
  /** The width inside a screen's insets, for content that is centred at the list width. */
  contentWidth: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletWidth,
    isLandscape: width > height,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isNarrow: width / fontScale < NARROW_WINDOW_WIDTH,
    textScale: Math.min(Math.max(1, fontScale), MAX_FONT_SCALE),
    tileScale: width >= sizes.tabletWidth && height > width ? TABLET_TILE_SCALE : 1,
    contentWidth: Math.min(width, sizes.listWidth) - 2 * spacing.inset,
  };
}
