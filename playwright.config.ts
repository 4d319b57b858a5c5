import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  getChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  SMTP_PORT,
} from './e2e/support/environment';

export default defineConfig({
  // Every test resets the one database of the test server.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/screenshots/**', '**/benchmarks/**'] },
    { name: 'benchmark', testDir: 'e2e/benchmarks', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: `"${PYTHON_PATH}" -m dev.e2e serve`,
      cwd: SERVER_DIRECTORY,
      url: `${API_URL}/health`,
      env: { API_PORT: String(API_PORT), SMTP_PORT: String(SMTP_PORT) },
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      name: 'preview',
      command: `npx expo export --platform web --no-minify && npx sirv dist --single --quiet --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      url: PREVIEW_URL,
      env: { EXPO_PUBLIC_API_PORT: String(API_PORT), EXPO_OFFLINE: '1' },
      timeout: 900_000,
    },
  ],
});
