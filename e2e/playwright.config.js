import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium() {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: fileURLToPath(new URL('support/globalSetup.js', import.meta.url)),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
