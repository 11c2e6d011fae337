const shared = {
  rootDir: __dirname,
  setupFiles: ['<rootDir>/__tests__/support/setup.ts'],
  modulePathIgnorePatterns: ['/dist/'],
};

// Screen tests (.tsx) run under both platforms' presets; logic tests (.ts) need only one.
module.exports = {
  // A file's first test also compiles the modules that it loads, when Jest's cache is empty.
  testTimeout: 300_000,
  // A worker's heap grows with each file, and one of over 1 GB takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '512MB',
  projects: [
    { ...shared, preset: 'jest-expo/ios', testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'] },
    { ...shared, preset: 'jest-expo/android', testMatch: ['<rootDir>/__tests__/**/*.test.tsx'] },
  ],
};
