import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme/tokens';

const SHORT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 350;

export interface WindowLayout {
  isTablet: boolean;
  isLandscape: boolean;
  isShort: boolean;
  /** A small phone, or any phone whose text is enlarged. */
  isNarrow: boolean;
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
    contentWidth: Math.min(width, sizes.listWidth) - 2 * spacing.inset,
  };
}
