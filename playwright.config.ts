import { defineConfig } from '@playwright/test';

import { requireChromium } from './scripts/prerequisites';

const API_PORT = '8100';
const METRO_PORT = '8181';
/** Set PREVIEW_URL to test a running `npm run dev` instead of starting servers for the run. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const testDatabaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///inkhop');
testDatabaseUrl.pathname += '_test';

export default defineConfig({
  timeout: 360_000,
  // The preview reads each photo in four rotations, with a slow recognizer.
  expect: { timeout: 120_000 },
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${METRO_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Rome',
    permissions: ['microphone'],
    actionTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${__dirname}/dev/samples/question-vegetarian.wav%noloop`,
        // Positions glyphs as a phone does, so that text has the same width.
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks', timeout: 0 },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'npm run dev',
        url: `http://localhost:${METRO_PORT}/status`,
        env: {
          API_PORT,
          METRO_PORT,
          DATABASE_URL: testDatabaseUrl.href,
          LOG_LEVEL: 'ERROR',
          CI: '1',
        },
        timeout: 180_000,
      },
});
