export { type ComponentTree, Decomposer, type Split } from './decomposer';
export { type IdsTable, parseIds, parseIdsTable, readIdsTable } from './ids';
export { getAxis, OVERLAY_OPERATOR } from './operators';
export { createWholePart, getComponentKey, type Part, rebasePart, selectDigits } from './part';
