import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

const release = base.webServer.port + 1;
const development = release + 1;

export default defineConfig({
  ...base,
  testDir: '.',
  testIgnore: [],
  projects: [
    { name: 'release', testIgnore: 'purchase.spec.ts', use: { baseURL: `http://127.0.0.1:${release}` } },
    // Only a development build has the fake store. Its first page load waits for the bundler.
    {
      name: 'development',
      testMatch: 'purchase.spec.ts',
      timeout: 360_000,
      use: { baseURL: `http://localhost:${development}` },
    },
  ],
  webServer: [
    { command: `sirv dist-cloud --single --dev --quiet --host 127.0.0.1 --port ${release}`, port: release },
    {
      command: `expo start --localhost --port ${development}`,
      port: development,
      env: { CI: '1', EXPO_NO_METRO_LAZY: '1' },
    },
  ].map(server => ({ ...server, cwd: '../..' })),
});
