import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

/** CHROMIUM_PATH, else a Chromium on the PATH, else the one that Playwright installed. */
const executablePath =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(folder => path.join(folder, 'chromium'))
    .find(existsSync);

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: {executablePath, args: ['--disable-gpu', '--disable-quic']},
  },
});
