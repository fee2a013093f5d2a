export { common } from './common';
export { dashboard } from './dashboard';
export { filter } from './filter';
export { invoiceFiles } from './invoiceFiles';
export { invoices } from './invoices';
export { menu } from './menu';
