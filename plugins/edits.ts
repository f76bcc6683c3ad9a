import { cpSync } from 'node:fs';
import path from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Copies files from the project to places under android/app/src/main. */
export const withAndroidFiles: ConfigPlugin<Record<string, string>> = (config, files) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      for (const [from, to] of Object.entries(files)) {
        cpSync(path.join(projectRoot, from), path.join(platformProjectRoot, 'app/src/main', to));
      }
      return mod;
    },
  ]);

/** Puts a statement before an anchor in Expo's template, once. A template without it stops the build. */
export function insertBefore(source: string, anchor: string, statement: string): string {
  if (source.includes(statement)) return source;
  if (!source.includes(anchor)) {
    throw new Error(`Expo's template no longer has “${anchor}”, before which “${statement}” goes.`);
  }
  return source.replace(anchor, `${statement}\n    ${anchor}`);
}
