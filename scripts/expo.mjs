import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI with no account and no network. */
export function expo(args, options = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  return execFileSync(process.execPath, [cli, ...args], { stdio: 'inherit', ...options, env });
}
