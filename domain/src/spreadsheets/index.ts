export * from './preview';
export * from './records';
export {findTable, HEADER_SEARCH} from './sheet/header';
export {columnName, STOCK_HEADINGS} from './sheet/layout';
export {packsText} from './row/packs';
export {unitNamed} from './words/units';
export type {Entry as SheetEntry, Fields as SheetFields} from './sheet/entries';
