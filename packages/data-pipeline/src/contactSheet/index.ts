export { type ContactSheetCell, renderContactSheet } from './renderContactSheet';
