import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

const PORT = 8081;
const SCREENSHOT_FILES = 'screenshots/*.ts';

export default defineConfig({
  outputDir: '../build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load also builds the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'tests', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: SCREENSHOT_FILES },
    {
      name: 'screenshots-320',
      testMatch: SCREENSHOT_FILES,
      use: { viewport: { width: 320, height: 640 } },
    },
    {
      name: 'screenshots-820',
      testMatch: SCREENSHOT_FILES,
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
    },
    {
      name: 'screenshots-largest-text',
      testMatch: SCREENSHOT_FILES,
      metadata: { textSize: 'largest' },
    },
  ],
  webServer: {
    command: 'npm run dev',
    cwd: '..',
    url: `http://localhost:${PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
