import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { TIME_ZONE } from './support/site';

process.env.TZ = TIME_ZONE;

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executable = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executable) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executable;
}

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  // Each worker runs a server and a database of its own.
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
