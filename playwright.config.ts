import { defineConfig } from '@playwright/test';
import { APP_PORT, HOST } from './dev/settings';
import { findChromium } from './dev/stack/browser';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/support/serveApp.ts',
  // The Functions emulator serves one project, so the tests take turns.
  workers: 1,
  // The Firestore emulator can miss a write that commits while a listener is starting.
  retries: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://${HOST}:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
});
