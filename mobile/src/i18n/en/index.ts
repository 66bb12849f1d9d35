export { common } from './common';
export { format } from './format';
export { pickers } from './pickers';
