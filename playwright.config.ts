import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  // These need a Supabase project: see `npm run test:cloud`.
  testIgnore: 'cloud/**',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: { command: `sirv dist --single --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
