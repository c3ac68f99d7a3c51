import { BOX_SIZE, type Mark, type SheetPage } from '@inkgrid/core';
import { memo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** `offsetX` and `offsetY` are folded into each path's transform, which halves the number of native views. */
function drawMark(mark: Mark, offsetX: number, offsetY: number, key: string): ReactNode[] {
  switch (mark.type) {
    case 'outline': {
      const matrix = [
        mark.width / BOX_SIZE,
        0,
        0,
        mark.height / BOX_SIZE,
        offsetX + mark.x,
        offsetY + mark.y,
      ];
      return [
        <Path
          key={key}
          d={mark.paths.join('')}
          fill={mark.color}
          transform={`matrix(${matrix.join(' ')})`}
        />,
      ];
    }
    case 'line':
      return [
        <Path
          key={key}
          d={mark.path}
          fill="none"
          stroke={mark.color}
          strokeWidth={mark.lineWidth}
          strokeDasharray={mark.dashLength}
          transform={`translate(${offsetX} ${offsetY})`}
        />,
      ];
    case 'text':
      return drawMarks(mark.letters, offsetX, offsetY, key);
    case 'repeat':
      return mark.offsets.flatMap(([x, y], index) =>
        drawMarks(mark.marks, offsetX + x, offsetY + y, `${key}.${index}`),
      );
  }
}

function drawMarks(marks: readonly Mark[], offsetX: number, offsetY: number, keyPrefix: string): ReactNode[] {
  return marks.flatMap((mark, index) => drawMark(mark, offsetX, offsetY, `${keyPrefix}.${index}`));
}

/** A page's marks as SVG paths, in millimetres. Memoised, so that a zoom changes only the enclosing viewBox. */
export const PageDrawing = memo(function PageDrawing({ page }: { page: SheetPage }): ReactNode {
  return (
    <G>
      {drawMarks(page.marks, 0, 0, 'page')}
      {page.blocks.flatMap(({ marks, x, y }, index) => drawMarks(marks, x, y, String(index)))}
    </G>
  );
});
