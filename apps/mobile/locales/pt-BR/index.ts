export { common } from './common';
export { filter } from './filter';
export { invoiceFiles } from './invoiceFiles';
export { invoices } from './invoices';
export { menu } from './menu';
