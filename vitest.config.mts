import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{common,portal}/**/__tests__/**/*.test.{ts,tsx}'],
    environment: 'jsdom',
    testTimeout: 30_000,
  },
});
