import path from 'node:path';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';
import everyday from './vitest.config.mjs';

// Stryker runs tests in threads, which all have the time zone of their process.
process.env.TZ = 'America/New_York';

const lastCatch = new Map();

/** A mutant's run ends at its first failure, so the files that caught its neighbours go first. */
class LikeliestFirst extends BaseSequencer {
  async sort(files) {
    const { cache, config } = this.ctx;
    for (const { moduleId } of files) {
      const last = cache.getFileTestResults(`:${path.relative(config.root, moduleId)}`);
      if (last?.failed) lastCatch.set(moduleId, Date.now());
    }
    const caughtAt = ({ moduleId }) => lastCatch.get(moduleId) ?? 0;
    return files.toSorted(
      (a, b) => caughtAt(b) - caughtAt(a) || (a.moduleId < b.moduleId ? -1 : 1),
    );
  }
}

const { server, tags } = everyday.test;

export default defineConfig({
  resolve: everyday.resolve,
  test: {
    server,
    tags,
    include: ['src/{core,engine}/**/*.test.ts'],
    // Every test in these is slow.
    exclude: ['**/{kills,model,year,properties,languages}.test.ts'],
    tagsFilter: ['!slow && !travels'],
    isolate: false,
    runner: 'tests/support/bailing-runner.ts',
    // The files that it leaves unloaded have no tests.
    passWithNoTests: true,
    testTimeout: 120_000,
    sequence: { sequencer: LikeliestFirst },
  },
});
