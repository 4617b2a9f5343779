import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: 'screens',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 240_000,
  // Chromium applies text-size-adjust only while it emulates a mobile device.
  use: { isMobile: true, actionTimeout: 20_000 },
});
