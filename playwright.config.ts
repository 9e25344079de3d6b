import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { SCREENSHOT_COMMUNITIES } from './tests/browser/support/communities';

// The headless shell is the faster of the two.
const FIND_CHROMIUM = 'command -v chromium-headless-shell || command -v chromium';
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM, { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.screens.ts',
  globalSetup: './tests/browser/support/startPreview.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 3,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.CI ? 1 : 2,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath,
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  projects: [
    {
      name: 'en-light',
      metadata: SCREENSHOT_COMMUNITIES.english,
      use: { locale: 'en-US', colorScheme: 'light' },
    },
    {
      name: 'ko-dark',
      metadata: SCREENSHOT_COMMUNITIES.korean,
      use: { locale: 'ko-KR', colorScheme: 'dark' },
    },
    {
      name: 'narrow-largest',
      grep: /@main/,
      metadata: SCREENSHOT_COMMUNITIES.largestText,
      use: { locale: 'en-US', colorScheme: 'light', viewport: { width: 320, height: 640 } },
    },
  ],
});
