import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['setup.ts'],
    env: { TZ: 'Europe/London' },
    testTimeout: 600_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
