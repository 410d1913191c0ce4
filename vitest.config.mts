import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    reporters: 'dot',
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['test/{domain,app}/**/*.test.ts'], testTimeout: 90_000 },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{functions,rules,simulation,formats,indexes,stack}/**/*.test.ts'],
          // A worker loads the libraries once. Our own modules are fresh for each file.
          isolate: false,
          setupFiles: 'test/support/freshModules.ts',
          // On the emulator, transactions that meet on a document stall for seconds.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 1_200_000,
        },
      },
    ],
  },
});
