import { generateSW } from 'workbox-build';

// Without `runtimeCaching`, the worker stores only the files of the build and no API response.
const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json', '**/*.map'],
  swDest: 'dist/service-worker.js',
  maximumFileSizeToCacheInBytes: 5_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/health$/],
  cleanupOutdatedCaches: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

// A warning means that a file is missing from the cache, so the app would not start offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
