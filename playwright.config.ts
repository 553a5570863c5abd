import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';

/** Chromium reads only the last such list, so this one repeats what matters of Playwright's own. */
const UNWANTED_FEATURES = [
  // Each test's window would start three more processes, which cost as much as opening the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // These call Google.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These get in the way of driving a page.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // The fault tests mostly wait for timeouts, so they run beside the browser's.
  workers: 4,
  projects: [
    { name: 'server', testIgnore: 'test/e2e/**', workers: 2 },
    { name: 'browser', testDir: 'test/e2e', workers: 3 },
  ],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
      args: [
        '--disable-gpu',
        `--disable-features=${UNWANTED_FEATURES}`,
        // A page that lives for seconds never earns back the work that these do on other threads.
        '--js-flags=--no-turbofan --single-threaded-gc',
      ],
    },
  },
});
