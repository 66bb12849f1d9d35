import { fileURLToPath } from 'node:url';

// This module and the bundles in dist/ are both one level below the package root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const BCRYPT_WORKER_FILE = fileURLToPath(new URL('../workers/bcrypt.mjs', import.meta.url));

/** The worker is TypeScript: the build bundles it, and a run from source loads it through tsx. */
export const FEED_WORKER = import.meta.url.endsWith('.ts')
  ? {
      filename: new URL('calendar/parseFeed.ts', import.meta.url).href,
      execArgv: ['--import', 'tsx'],
    }
  : { filename: new URL('parseFeed.js', import.meta.url).href };
