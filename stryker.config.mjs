export default {
  testRunner: 'vitest',
  // Finding the related files costs more than it saves, as coverage already names the tests.
  vitest: { configFile: 'vitest.mutation.config.mjs', related: false },
  mutate: ['src/{core,engine}/**/*.ts', '!**/*.test.ts', '!src/core/{words/**,palette.ts}'],
  ignorePatterns: ['/dist', '/ios', '/android', '/.expo', '/test-results', '/docs', '/assets'],
  disableTypeChecks: false,
  // A busy machine must not pass for an endless loop, which counts as caught.
  timeoutMS: 40_000,
  thresholds: { break: 90 },
  reporters: ['progress', 'clear-text', 'html'],
  clearTextReporter: { reportTests: false, reportMutants: false },
  tempDirName: '.stryker/sandboxes',
  incremental: true,
  incrementalFile: '.stryker/results.json',
  htmlReporter: { fileName: '.stryker/report.html' },
};
