import type { SheetBlock, UnplacedBlock } from './marks';
import { CONTENT_BOTTOM, CONTENT_TOP, CONTENT_WIDTH, PAGE_MARGIN } from './printStyle';

/** Absorbs floating-point error where blocks fill a line exactly. */
const FIT_TOLERANCE = 0.001;

export interface BlockGaps {
  horizontal: number;
  vertical: number;
}

function wrapBlocks(blocks: readonly UnplacedBlock[], gap: number): UnplacedBlock[][] {
  const lines: UnplacedBlock[][] = [];
  let usedWidth = Infinity;
  for (const block of blocks) {
    if (usedWidth + block.width > CONTENT_WIDTH + FIT_TOLERANCE) {
      lines.push([]);
      usedWidth = 0;
    }
    lines[lines.length - 1].push(block);
    usedWidth += block.width + gap;
  }
  return lines;
}

/** Flows `blocks` into lines and the lines into pages, without splitting a block. Returns each page's blocks. */
export function paginateBlocks(blocks: readonly UnplacedBlock[], gaps: BlockGaps): SheetBlock[][] {
  const pages: SheetBlock[][] = [];
  let y = Infinity;
  for (const line of wrapBlocks(blocks, gaps.horizontal)) {
    const lineHeight = Math.max(...line.map(({ height }) => height));
    if (y + lineHeight > CONTENT_BOTTOM) {
      pages.push([]);
      y = CONTENT_TOP;
    }
    let x = PAGE_MARGIN;
    for (const block of line) {
      pages[pages.length - 1].push({ ...block, x, y });
      x += block.width + gaps.horizontal;
    }
    y += lineHeight + gaps.vertical;
  }
  return pages;
}
