import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/server.ts', 'src/calendar/parseFeed.ts', 'src/commands/*.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The core workspace is TypeScript source, so it is the only dependency in the bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@nowlane/core'),
});
