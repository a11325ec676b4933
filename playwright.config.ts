import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/chromium';
import { addresses } from './test/emulators/addresses';

/** These run last: the emulator stays slow once it holds a large import. */
const BULK = 'exchange.spec.ts';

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
    { name: 'flows', testDir: 'test/e2e', testIgnore: BULK },
    { name: 'flows in bulk', testDir: 'test/e2e', testMatch: BULK },
    { name: 'screens', testDir: 'test/screens', testMatch: '*.screens.ts' },
  ],
});
