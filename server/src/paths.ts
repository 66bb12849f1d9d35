import { fileURLToPath } from 'node:url';

// This module and the bundles in dist/ are both one level below the package root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const BCRYPT_WORKER_FILE = fileURLToPath(new URL('../workers/bcrypt.mjs', import.meta.url));
