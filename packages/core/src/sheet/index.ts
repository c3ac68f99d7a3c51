export { createSheetFileName } from './createSheetFileName';
export { loadSheetLayout } from './loadSheetLayout';
export { type LineMark, type Mark, type OutlineMark, type SheetLayout, type SheetPage } from './marks';
export { PAGE_HEIGHT, PAGE_WIDTH } from './printStyle';
export * from './sheet';
export { BASELINE_Y, type Letter, type SheetFont } from './typesetter';
export { loadSheetCharacters, loadSheetWords, type SheetCharacter } from './sheetCharacters';
export {
  findMessageWords,
  findSheetTextFault,
  listDroppedParts,
  moveReadingOverrides,
  truncateSheetText,
  type SheetTextFault,
} from './sheetText';
