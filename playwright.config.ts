import { defineConfig } from '@playwright/test';
import { APP_PORT, HOST } from './dev/settings';
import { findChromium } from './dev/stack/browser';
import './test/support/browser/functionsRuntime';

const CHECKS = / check \d+: /;

/** Every test opens a window, and the first two load pages of their own into each. */
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats what matters here.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig<{ onFunctionsEmulator: boolean }>({
  testDir: 'test/acceptance',
  globalSetup: './test/support/serveApp.ts',
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    // The Functions emulator serves one project, so the acceptance checks take turns on it.
    { name: 'checks', grep: CHECKS, workers: 1, use: { onFunctionsEmulator: true } },
    // Animation doubles what a tap costs. A test that is about it turns it back on.
    { name: 'flows', grepInvert: CHECKS, use: { reducedMotion: 'reduce' } },
  ],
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
        `--disable-features=${UNWANTED_FEATURES.join()}`,
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
});
