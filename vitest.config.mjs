import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const NEW_YORK = 'America/New_York';
// Lord Howe is far ahead of UTC, and its clocks change by half an hour.
const OTHER_ZONES = ['UTC', 'Australia/Lord_Howe'];

const project = (name, TZ, test) => ({
  extends: true,
  test: { name, env: { TZ }, testTimeout: 120_000, ...test },
});

export default defineConfig({
  resolve: {
    alias: {
      'expo-sqlite': fileURLToPath(new URL('tests/support/no-expo-sqlite.ts', import.meta.url)),
    },
  },
  test: {
    server: { deps: { inline: [/persister-expo-sqlite/] } },
    tags: [
      { name: 'slow', description: 'Too slow to run for every mutant.' },
      { name: 'travels', description: 'Changes the time zone, which a worker thread cannot.' },
    ],
    projects: [
      project('unit', NEW_YORK, { include: ['{src,plugins}/**/*.test.ts'] }),
      ...OTHER_ZONES.map((zone) => project(zone, zone, { include: ['src/core/**/*.test.ts'] })),
      project('phone', NEW_YORK, {
        include: ['tests/phone/*.test.ts'],
        globalSetup: 'tests/support/phone/build.ts',
        expect: { poll: { timeout: 10_000 } },
      }),
    ],
  },
});
