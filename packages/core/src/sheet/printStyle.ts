import type { LineStyle } from './marks';

/** A4, in millimetres. */
export const PAGE_WIDTH = 210;
export const PAGE_HEIGHT = 297;
export const PAGE_MARGIN = 15;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
/** The header ends here. */
export const CONTENT_TOP = 32.5;
export const CONTENT_BOTTOM = PAGE_HEIGHT - PAGE_MARGIN;

export const CELL_SIZES = { standard: 15, large: 20 } as const;

/**
 * Ink on white paper. Colours that must be told apart also differ in lightness, because most school printers
 * are black and white.
 */
export const PRINT_COLORS = {
  ink: '#1F1E1D',
  label: '#5C5953',
  currentStroke: '#B02318',
  earlierStroke: '#9A9892',
  tracing: '#CDCAC2',
  frame: '#B8583A',
  guide: '#D39C85',
} as const;

export const LINE_STYLES = {
  frame: { color: PRINT_COLORS.frame, lineWidth: 0.25 },
  guide: { color: PRINT_COLORS.guide, lineWidth: 0.18, dashLength: 0.6 },
  band: { color: PRINT_COLORS.guide, lineWidth: 0.18 },
  field: { color: PRINT_COLORS.label, lineWidth: 0.18 },
} as const satisfies Record<string, LineStyle>;
