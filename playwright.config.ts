import { defineConfig } from '@playwright/test';

/** Shared with the screenshot script. */
export const baseConfig = defineConfig({
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
  forbidOnly: true,
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, locale: 'en-US', screenshot: 'only-on-failure' },
});

export default defineConfig(baseConfig, {
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/e2e/support/globalSetup.ts',
});
