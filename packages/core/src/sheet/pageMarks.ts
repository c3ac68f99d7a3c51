import { createLineMark, type Mark } from './marks';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  LINE_STYLES,
  PAGE_MARGIN,
  PAGE_WIDTH,
  PRINT_COLORS,
} from './printStyle';
import type { Typesetter } from './typesetter';

const TITLE_BASELINE = 20.6;
const TITLE_FONT_SIZE = 7;
const MIN_TITLE_FONT_SIZE = 3.5;
const ELLIPSIS = '…';
const FIELD_BASELINE = 28.3;
const FIELD_FONT_SIZE = 3.9;
const FIELD_GAP = 8;
const FIELD_LINE_GAP = 1;
const MAX_FIELD_WIDTH = 44;
const PAGE_NUMBER_BASELINE = CONTENT_BOTTOM + 5.5;
const PAGE_NUMBER_FONT_SIZE = 3;

/** Cuts `title` where it would not fit before `suffix` even at the smallest font size. */
function truncateTitle(title: string, suffix: string, typesetter: Typesetter): string {
  const measureWidth = (text: string): number => typesetter.measureWidth(text, MIN_TITLE_FONT_SIZE);
  if (measureWidth(title + suffix) <= CONTENT_WIDTH) return title + suffix;
  let remainingWidth = CONTENT_WIDTH - measureWidth(ELLIPSIS + suffix);
  let keptText = '';
  for (const character of title) {
    remainingWidth -= measureWidth(character);
    if (remainingWidth < 0) break;
    keptText += character;
  }
  return keptText + ELLIPSIS + suffix;
}

export function createTitleMark(title: string, suffix: string, typesetter: Typesetter): Mark {
  const text = truncateTitle(title, suffix, typesetter);
  return typesetter.setText(text, {
    x: PAGE_WIDTH / 2,
    baseline: TITLE_BASELINE,
    fontSize: Math.min(TITLE_FONT_SIZE, CONTENT_WIDTH / typesetter.measureWidth(text, 1)),
    color: PRINT_COLORS.ink,
    align: 'center',
  });
}

/** Spreads two or more labelled lines from margin to margin. */
export function createFieldMarks(labels: readonly string[], typesetter: Typesetter): Mark[] {
  const fieldWidth = Math.min(MAX_FIELD_WIDTH, (CONTENT_WIDTH + FIELD_GAP) / labels.length - FIELD_GAP);
  const fieldPitch = (CONTENT_WIDTH - fieldWidth) / (labels.length - 1);
  const lineY = FIELD_BASELINE + FIELD_LINE_GAP / 2;
  return labels.flatMap((label, index) => {
    const x = PAGE_MARGIN + index * fieldPitch;
    const lineLeft = x + typesetter.measureWidth(label, FIELD_FONT_SIZE) + FIELD_LINE_GAP;
    return [
      typesetter.setText(label, {
        x,
        baseline: FIELD_BASELINE,
        fontSize: FIELD_FONT_SIZE,
        color: PRINT_COLORS.label,
        align: 'left',
      }),
      createLineMark(
        [
          [
            [lineLeft, lineY],
            [x + fieldWidth, lineY],
          ],
        ],
        LINE_STYLES.field,
      ),
    ];
  });
}

export function createPageNumberMark(pageIndex: number, pageCount: number, typesetter: Typesetter): Mark {
  return typesetter.setText(`${pageIndex + 1} / ${pageCount}`, {
    x: PAGE_WIDTH / 2,
    baseline: PAGE_NUMBER_BASELINE,
    fontSize: PAGE_NUMBER_FONT_SIZE,
    color: PRINT_COLORS.label,
    align: 'center',
  });
}
