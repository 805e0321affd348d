import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const PORT = 18431;
// BASE_URL selects a running dev server instead of the export in dev/dist.
const devServerUrl = process.env.BASE_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', fullyParallel: true, timeout: 600_000 },
  ],
  webServer: devServerUrl
    ? undefined
    : {
        command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PORT,
      },
  use: {
    baseURL: devServerUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
});
