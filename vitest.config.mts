import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `*.test.tsx` files need React Native and run under jest-expo.
    include: ['{core,mobile,server}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
