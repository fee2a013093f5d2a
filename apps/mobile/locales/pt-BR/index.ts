export { common } from './common';
export { filter } from './filter';
export { menu } from './menu';
