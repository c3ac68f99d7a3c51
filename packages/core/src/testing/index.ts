export { createCheckInput } from '../checking/testing/checkInputs';
export { inspectPdf } from '../pdf/testing/inspectPdf';
export { PRINT_COLORS } from '../sheet/printStyle';
