export { createSheetFont } from './createSheetFont';
export { createSheetPdf } from './createSheetPdf';
