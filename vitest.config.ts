import { defineConfig } from 'vitest/config';

function defineProject(name, include, options = {}) {
  return { extends: true, test: { name, include, ...options } };
}

export default defineConfig({
  test: {
    env: { METADATA_SERVER_DETECTION: 'none' },
    setupFiles: ['test/seedPropertyTests.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      defineProject('unit', ['{packages,apps}/*/src/**/*.test.ts', 'functions/src/**/*.test.ts']),
      defineProject('emulator', ['functions/test/*.test.ts'], {
        globalSetup: 'functions/test/support/globalSetup.ts',
        testTimeout: 600_000,
      }),
      defineProject('bundles', ['test/*.test.ts'], {
        hookTimeout: 1_200_000,
        testTimeout: 600_000,
      }),
      defineProject('captures', ['functions/test/captures/*.test.ts']),
    ],
  },
});
