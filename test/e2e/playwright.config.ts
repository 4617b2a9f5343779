import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { getChromiumLaunchOptions } from '../../scripts/chromium';

const DISABLED_FEATURES = [
  // Each test's window would load these two pages, which costs as much as starting a device.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the entries that affect navigation or use the network.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];
const FEATURE_ARGUMENT = `--disable-features=${DISABLED_FEATURES.join(',')}`;

export default defineConfig(baseConfig, {
  testDir: '.',
  workers: 2,
  fullyParallel: true,
  projects: [
    {
      name: 'one camera',
      testIgnore: 'cameras.spec.ts',
      // Pages in one process share their compiled code, which halves the cost of a further device.
      use: { launchOptions: getChromiumLaunchOptions([FEATURE_ARGUMENT, '--process-per-site']) },
    },
    {
      name: 'many cameras',
      testMatch: 'cameras.spec.ts',
      // Each of these tests needs two cores, so they run alone and last. `--no-deps` skips the other project.
      workers: 1,
      dependencies: ['one camera'],
      use: { launchOptions: getChromiumLaunchOptions([FEATURE_ARGUMENT]) },
    },
  ],
});
