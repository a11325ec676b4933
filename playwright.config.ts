import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/chromium';
import { addresses } from './test/emulators/addresses';

export default defineConfig({
  outputDir: '.out/browser',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: addresses().app,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    { name: 'screens', testDir: 'test/screens', testMatch: '*.screens.ts' },
  ],
});
