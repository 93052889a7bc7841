import { defineConfig } from 'vitest/config';

// Files that mount screens end in .test.tsx and run under jest-expo instead.
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 600_000,
    expect: { requireAssertions: true },
    execArgv: ['--disable-warning=ExperimentalWarning'],
  },
});
