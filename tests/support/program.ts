import path from 'node:path';
import { buildSync } from 'esbuild';

/** Bundles one of this folder's programs, to run as a process that can be killed. */
export function bundleProgram(name) {
  const outfile = path.resolve(`node_modules/.cache/${name}.mjs`);
  buildSync({
    entryPoints: [`tests/support/${name}.ts`],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3'],
    alias: { 'expo-sqlite': './tests/support/no-expo-sqlite.ts' },
  });
  return outfile;
}
