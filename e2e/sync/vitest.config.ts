import { defineConfig } from 'vitest/config';

export default defineConfig({
  // SCHEDULES and KILLS can make a test run for many minutes.
  test: { root: import.meta.dirname, testTimeout: 1_800_000, hookTimeout: 120_000 },
});
