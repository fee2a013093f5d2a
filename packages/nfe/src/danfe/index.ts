// Runs on the phone: nothing here may import the XML reader.
export { encodeAccessKey, type Barcode } from './barcode';
export { describeDanfe } from './describe';
export { columnWidths, itemColumns, type DanfeColumn } from './items';
export { joinPresent, trimDecimal, writeClock } from './notation';
export { printableDanfe } from './print/html';
export { PAPER } from './print/rows';
export type * from './types';
export { DANFE_WORDING, ITEM_HEADINGS } from './wording';
