import { defineConfig } from '@playwright/test';
import { launchOptions, phonePage } from './support/browser';

export default defineConfig({
  outputDir: '../test-results',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...phonePage, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
