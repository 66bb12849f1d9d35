export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { format } from './format';
export { navigation } from './navigation';
export { pickers } from './pickers';
export { settings } from './settings';
export { sync } from './sync';
