import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `*.test.tsx` files need React Native and run under jest-expo.
    include: ['{core,mobile,server}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
