import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Metro needs minutes with an empty cache.
  test: { include: ['test/native/*.test.ts'], testTimeout: 180_000, hookTimeout: 900_000 },
});
