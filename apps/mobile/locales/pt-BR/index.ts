export { common } from './common';
export { filter } from './filter';
export { invoiceFiles } from './invoiceFiles';
export { menu } from './menu';
