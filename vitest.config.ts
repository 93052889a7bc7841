import { defaultExclude, defineConfig } from 'vitest/config';

const BROWSER_TESTS = 'test/browser/**/*.test.ts';

// Files that mount screens end in .test.tsx and run under jest-expo instead.
export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 600_000,
    expect: { requireAssertions: true },
    execArgv: ['--disable-warning=ExperimentalWarning'],
    projects: [
      {
        extends: true,
        test: { name: 'node', include: ['**/*.test.ts'], exclude: [...defaultExclude, BROWSER_TESTS] },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: [BROWSER_TESTS],
          globalSetup: 'test/browser/global-setup.ts',
          testTimeout: 300_000,
          expect: { poll: { timeout: 60_000, interval: 100 } },
          // A page keeps a core busy, so these run after the rest and only two at a time.
          sequence: { groupOrder: 1 },
          maxWorkers: 2,
        },
      },
    ],
  },
});
