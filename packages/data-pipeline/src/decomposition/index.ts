export { type ComponentTree, Decomposer, type Part, rebasePart, type Split } from './decomposer';
export { type IdsTable, parseIds, parseIdsTable, readIdsTable } from './ids';
