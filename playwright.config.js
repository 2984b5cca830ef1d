const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const port = process.env.PREVIEW_PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'tests', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'captureScreenshots.js' },
    { name: 'benchmark', testMatch: 'measureScreens.js' },
  ],
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --no-interactive`,
    // Requesting the bundle builds it before the first test starts.
    url: `${baseURL}/dev/index.bundle?platform=web&lazy=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
