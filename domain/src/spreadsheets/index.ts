export * from './preview';
export * from './records';
export {findTable, HEADER_SEARCH} from './header';
export {columnName, STOCK_HEADINGS} from './layout';
export {packsText} from './packs';
export {SHEET_UNITS, unitNamed} from './units';
export type {Entry as SheetEntry, Fields as SheetFields} from './entries';
