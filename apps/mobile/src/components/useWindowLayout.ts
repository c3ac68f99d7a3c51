import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme/tokens';

const SHORT_WINDOW_HEIGHT = 700;

export interface WindowLayout {
  isTablet: boolean;
  isLandscape: boolean;
  isShort: boolean;
  /** The width inside a screen's insets, for content that is centred at the list width. */
  contentWidth: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletWidth,
    isLandscape: width > height,
    isShort: height < SHORT_WINDOW_HEIGHT,
    contentWidth: Math.min(width, sizes.listWidth) - 2 * spacing.inset,
  };
}
