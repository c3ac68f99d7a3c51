import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { loadSheetLayout, loadSheetWords } from '@inkgrid/core';
import { createSheetFont } from '@inkgrid/core/pdf';
import { openBuiltLibrary } from '../../assets/builtAssets';

export const library = openBuiltLibrary();
const font = createSheetFont(
  readFileSync(createRequire(import.meta.url).resolve('@expo-google-fonts/andika/Andika_400Regular.ttf')),
);

const DEFAULT_SHEET = {
  title: '写字练习',
  kind: 'tracing',
  grid: 'tian',
  cellSize: 'standard',
  traceRows: 1,
  modelStyle: 'faint',
  showPinyin: true,
  leftHanded: false,
  includeAnswers: false,
  labels: {
    headerFields: ['班级', '姓名', '日期'],
    answerSuffix: '（答案）',
    formatStrokeCount: (count) => `${count} 画`,
  },
};

export async function layOutSheet(text, changes = {}) {
  const words = await loadSheetWords(text, [], library);
  return loadSheetLayout({ ...DEFAULT_SHEET, words, ...changes }, library, font);
}

/** The outline, line and text marks of `marks`, with each repeat expanded and `x`, `y` made absolute. */
export function flattenMarks(marks, offsetX = 0, offsetY = 0) {
  return marks.flatMap((mark) =>
    mark.type === 'repeat'
      ? mark.offsets.flatMap(([x, y]) => flattenMarks(mark.marks, offsetX + x, offsetY + y))
      : { ...mark, x: offsetX + (mark.x ?? 0), y: offsetY + (mark.y ?? 0) },
  );
}
