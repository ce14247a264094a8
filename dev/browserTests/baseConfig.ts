import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PORT = process.env.PREVIEW_PORT ?? '8081';
const BUNDLE_PATH =
  '/dev/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Chromium's own background requests are not the app's, and they fail on an offline machine. */
const OFFLINE_ARGUMENTS = ['--disable-background-networking', '--disable-component-update'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its location');
  return executablePath;
}

export const launchOptions = { executablePath: findChromium(), args: OFFLINE_ARGUMENTS };

export const baseConfig = {
  outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: REPOSITORY_ROOT,
    // Requesting the bundle makes the server build it before the first test starts.
    url: `http://localhost:${PORT}${BUNDLE_PATH}`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
} satisfies PlaywrightTestConfig;
