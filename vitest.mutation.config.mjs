import path from 'node:path';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';
import everyday from './vitest.config.mjs';

// Stryker runs tests in threads, which all have the time zone of their process.
process.env.TZ = 'America/New_York';

/** A mutant's run ends at its first failure, so the file that caught the last one goes first. */
class LikeliestFirst extends BaseSequencer {
  async sort(files) {
    const { cache, config } = this.ctx;
    const cost = ({ moduleId }) => {
      const last = cache.getFileTestResults(`:${path.relative(config.root, moduleId)}`);
      return last?.failed ? -1 : (last?.duration ?? 0);
    };
    return files.toSorted((a, b) => cost(a) - cost(b));
  }
}

const { server, tags } = everyday.test;

export default defineConfig({
  resolve: everyday.resolve,
  test: {
    server,
    tags,
    include: ['src/{core,engine}/**/*.test.ts'],
    exclude: [
      '**/{kills,model,year,properties}.test.ts',
      // Its mock needs modules of its own, and here all files share them.
      '**/languages.test.ts',
    ],
    tagsFilter: ['!slow && !travels'],
    isolate: false,
    testTimeout: 120_000,
    sequence: { sequencer: LikeliestFirst },
  },
});
