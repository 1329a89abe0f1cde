import {defineConfig} from '@playwright/test';
import which from 'which';

import {API_URL, PREVIEW_URL, SERVER_ENVIRONMENT, TIME_ZONE} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/playwright',
  timeout: 180_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium')},
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.scenes.ts', timeout: 400_000},
  ],
  webServer: [
    {
      command: 'npm run server:prepare -- --reset && npm run server:start',
      url: `${API_URL}/openapi.json`,
      env: SERVER_ENVIRONMENT,
      timeout: 240_000,
      gracefulShutdown: {signal: 'SIGINT', timeout: 5000},
    },
    {
      command: 'vite build dev/preview --logLevel error && vite preview dev/preview',
      url: PREVIEW_URL,
      env: SERVER_ENVIRONMENT,
      timeout: 240_000,
    },
  ],
});
