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
    // Only a development build has the fake store. Each part of it is bundled when it is first asked for.
    {
      name: 'development',
      testMatch: 'purchase.spec.ts',
      timeout: 360_000,
      use: { baseURL: `http://localhost:${development}`, actionTimeout: 90_000 },
    },
  ],
  webServer: [
    { command: `sirv dist-cloud --single --dev --quiet --host 127.0.0.1 --port ${release}`, port: release },
    {
      command: `expo start --localhost --port ${development}`,
      port: development,
      env: { CI: '1' },
    },
  ].map(server => ({ ...server, cwd: '../..' })),
});
